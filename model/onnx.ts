import { onnx } from 'onnx-proto';

const { DataType } = onnx.TensorProto;
const { AttributeType } = onnx.AttributeProto;

const TYPES = {
  float: DataType.FLOAT,
  uint8: DataType.UINT8,
  int8: DataType.INT8,
  int32: DataType.INT32,
  int64: DataType.INT64,
};
const ARRAY_TYPES = { Float32Array: 'float', Int8Array: 'int8', Int32Array: 'int32', BigInt64Array: 'int64' } as const;
type ElementType = keyof typeof TYPES;
type Attributes = Record<string, number | number[] | string | { float: number }>;

/** A tensor in the graph, by name. Where one is taken, a number stands for a float and a list for int64 values. */
export type Value = string;
type Operand = Value | number | number[];

/** Past the end of any axis, for `slice`. */
export const END = 2 ** 31;

function attribute(name: string, value: Attributes[string]): onnx.IAttributeProto {
  if (typeof value === 'number') return { name, type: AttributeType.INT, i: value };
  if (typeof value === 'string') return { name, type: AttributeType.STRING, s: Buffer.from(value) };
  if (Array.isArray(value)) return { name, type: AttributeType.INTS, ints: value };
  return { name, type: AttributeType.FLOAT, f: value.float };
}

/** Writes an ONNX model, opset 20, one operator at a time. */
export class Graph {
  private readonly nodes: onnx.INodeProto[] = [];
  private readonly initializers: onnx.ITensorProto[] = [];
  private readonly inputs: onnx.IValueInfoProto[] = [];
  private readonly outputs: onnx.IValueInfoProto[] = [];

  /** A string in `dims` names a size that is only known at run time. */
  input(name: string, type: ElementType, dims: (number | string)[]): Value {
    const dim = dims.map((size) => (typeof size === 'number' ? { dimValue: size } : { dimParam: size }));
    this.inputs.push({ name, type: { tensorType: { elemType: TYPES[type], shape: { dim } } } });
    return name;
  }

  output(name: string, value: Value, type: ElementType = 'float'): void {
    this.nodes.push({ opType: 'Cast', input: [value], output: [name], attribute: [attribute('to', TYPES[type])] });
    this.outputs.push({ name, type: { tensorType: { elemType: TYPES[type] } } });
  }

  constant(data: Float32Array | Int8Array | Int32Array | BigInt64Array, dims: number[] = [data.length]): Value {
    const name = `constant${this.initializers.length}`;
    const type = ARRAY_TYPES[data[Symbol.toStringTag]];
    const rawData = new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
    this.initializers.push({ name, dims, dataType: TYPES[type], rawData });
    return name;
  }

  floats(values: ArrayLike<number>, dims?: number[]): Value {
    return this.constant(Float32Array.from(values), dims);
  }

  /** A matrix of floats, from a formula. */
  table(rows: number, columns: number, at: (row: number, column: number) => number, dims = [rows, columns]): Value {
    const values = new Float32Array(rows * columns).map((_, i) => at(Math.floor(i / columns), i % columns));
    return this.constant(values, dims);
  }

  ops(opType: string, operands: Operand[], outputCount: number, attributes: Attributes = {}): Value[] {
    const input = operands.map((operand) => {
      if (typeof operand === 'string') return operand;
      if (typeof operand === 'number') return this.floats([operand], []);
      return this.constant(BigInt64Array.from(operand, BigInt));
    });
    const output = Array.from({ length: outputCount }, (_, index) => `${opType}${this.nodes.length}_${index}`);
    const list = Object.entries(attributes).map(([name, value]) => attribute(name, value));
    this.nodes.push({ opType, input, output, attribute: list });
    return output;
  }

  op(opType: string, operands: Operand[], attributes?: Attributes): Value {
    return this.ops(opType, operands, 1, attributes)[0];
  }

  add = (a: Operand, b: Operand): Value => this.op('Add', [a, b]);
  sub = (a: Operand, b: Operand): Value => this.op('Sub', [a, b]);
  mul = (a: Operand, b: Operand): Value => this.op('Mul', [a, b]);
  div = (a: Operand, b: Operand): Value => this.op('Div', [a, b]);
  square = (a: Value): Value => this.mul(a, a);
  sqrt = (a: Value): Value => this.op('Sqrt', [a]);
  matMul = (a: Value, b: Value): Value => this.op('MatMul', [a, b]);
  cast = (a: Value, type: ElementType): Value => this.op('Cast', [a], { to: TYPES[type] });
  reshape = (a: Value, shape: Operand): Value => this.op('Reshape', [a, shape]);
  transpose = (a: Value, perm: number[]): Value => this.op('Transpose', [a], { perm });
  concat = (parts: Operand[], axis: number): Value => this.op('Concat', parts, { axis });
  split = (a: Value, parts: number, axis: number): Value[] =>
    this.ops('Split', [a], parts, { axis, num_outputs: parts });
  sum = (a: Value, axes: number[]): Value => this.op('ReduceSum', [a, axes]);
  mean = (a: Value, axes: number[]): Value => this.op('ReduceMean', [a, axes]);
  slice = (a: Value, axis: number, start: number, end: number): Value => this.op('Slice', [a, [start], [end], [axis]]);
  /** The sizes of the axes from `start` up to `end`. */
  shape = (a: Value, start: number, end: number): Value => this.op('Shape', [a], { start, end });

  /** Scales the last axis to unit length, and leaves zeros as they are. */
  unit(a: Value): Value {
    return this.div(a, this.sqrt(this.add(this.sum(this.square(a), [-1]), 1e-20)));
  }

  encode(): Uint8Array {
    const { nodes: node, initializers: initializer, inputs: input, outputs: output } = this;
    const graph = { name: 'graph', node, initializer, input, output };
    return onnx.ModelProto.encode({ irVersion: 9, opsetImport: [{ domain: '', version: 20 }], graph }).finish();
  }
}
