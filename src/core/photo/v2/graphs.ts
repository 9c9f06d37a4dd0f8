/** Each is bundled as `assets/model/<name>.onnx`. `model/graphs` builds them, and says what each takes and gives. */
export const GRAPH_NAMES = ['unpack', 'resize', 'encoder', 'keypoints', 'embed', 'scan', 'nearest', 'overlay'] as const;

export type GraphName = (typeof GRAPH_NAMES)[number];
