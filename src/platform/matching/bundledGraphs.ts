import { Asset } from 'expo-asset';

/** The path of a graph that was bundled into the phone app. Rejects when the app was built without the model. */
export async function bundledGraphPath(graph: string): Promise<string> {
  // Unlike an import, a context lets the app build when the model is absent.
  const graphs = require.context('../../../assets/model', false, /\.onnx$/);
  const [asset] = await Asset.loadAsync(graphs<number>(`./${graph}.onnx`));
  // ONNX Runtime takes a path, and does not decode %20.
  return decodeURIComponent(asset.localUri!.replace(/^file:\/\//, ''));
}
