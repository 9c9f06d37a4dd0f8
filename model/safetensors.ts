/** Looks tensors up by name in a safetensors file of 32-bit floats. */
export function readSafetensors(file: Buffer): (name: string) => Float32Array {
  const dataStart = 8 + Number(file.readBigUInt64LE(0));
  const header: Record<string, { data_offsets: number[] }> = JSON.parse(file.toString('utf8', 8, dataStart));
  return (name) => {
    const [start, end] = header[name].data_offsets;
    return new Float32Array(new Uint8Array(file.subarray(dataStart + start, dataStart + end)).buffer);
  };
}
