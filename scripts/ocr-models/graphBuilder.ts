import { onnx } from 'onnx-proto';

export const { FLOAT, INT32, INT64, UINT8 } = onnx.TensorProto.DataType;

const IR_VERSION = 8;
const OPSET_VERSION = 17;
/** ONNX Runtime's own operators. Its Android, Node and web builds all have them. */
const RUNTIME_DOMAIN = 'com.microsoft';
const RUNTIME_OP_TYPES = ['DynamicQuantizeLSTM'];

type AttributeValue = number | number[] | string | { float: number };
export type Attributes = Record<string, AttributeValue>;

export function createAttribute(name: string, value: AttributeValue): onnx.IAttributeProto {
  const { AttributeType } = onnx.AttributeProto;
  if (typeof value === 'number') return { name, type: AttributeType.INT, i: value };
  if (typeof value === 'string') return { name, type: AttributeType.STRING, s: Buffer.from(value) };
  if (Array.isArray(value)) return { name, type: AttributeType.INTS, ints: value };
  return { name, type: AttributeType.FLOAT, f: value.float };
}

/** Collects the nodes of an ONNX graph. Each `add` method returns the name of the new value. */
export class GraphBuilder {
  private readonly nodes: onnx.INodeProto[] = [];
  private readonly initializers: onnx.ITensorProto[] = [];
  private readonly inputs: onnx.IValueInfoProto[] = [];
  private readonly outputs: onnx.IValueInfoProto[] = [];

  /** Adds the uint8 input `[1, height, width, 4]` that all three models take. */
  addRgbaInput(heightPx?: number): string {
    const height = heightPx ? { dimValue: heightPx } : { dimParam: 'height' };
    const dim = [{ dimValue: 1 }, height, { dimParam: 'width' }, { dimValue: 4 }];
    this.inputs.push({ name: 'rgba', type: { tensorType: { elemType: UINT8, shape: { dim } } } });
    return 'rgba';
  }

  addFloats(values: ArrayLike<number>, dims = [values.length]): string {
    return this.addInitializer(FLOAT, dims, Float32Array.from(values).buffer);
  }

  addBytes(values: number[], dims: number[]): string {
    return this.addInitializer(UINT8, dims, Uint8Array.from(values).buffer);
  }

  addScalar(value: number): string {
    return this.addFloats([value], []);
  }

  addIntegers(values: number[], dims = [values.length]): string {
    return this.addInitializer(INT64, dims, BigInt64Array.from(values, BigInt).buffer);
  }

  /** `outputIndex` selects one of the operator's outputs; those before it are omitted. */
  addNode(opType: string, inputs: string[], attributes: Attributes = {}, outputIndex = 0): string {
    const name = `${opType}_${this.nodes.length}`;
    this.nodes.push({
      opType,
      domain: RUNTIME_OP_TYPES.includes(opType) ? RUNTIME_DOMAIN : undefined,
      input: inputs,
      output: [...Array<string>(outputIndex).fill(''), name],
      attribute: Object.entries(attributes).map(([key, value]) => createAttribute(key, value)),
    });
    return name;
  }

  addSlice(input: string, axis: number, start: number, end = 2 ** 30): string {
    const bounds = [start, end, axis].map((value) => this.addIntegers([value]));
    return this.addNode('Slice', [input, ...bounds]);
  }

  /** Adds nodes that were read from another model. */
  addImportedNodes(nodes: onnx.INodeProto[], initializers: onnx.ITensorProto[]): void {
    this.nodes.push(...nodes);
    this.initializers.push(...initializers);
  }

  addAlias(name: string, input: string): void {
    this.nodes.push({ opType: 'Identity', input: [input], output: [name] });
  }

  addOutput(name: string, input: string, elemType: number): void {
    this.addAlias(name, this.addNode('Cast', [input], { to: elemType }));
    this.outputs.push({ name, type: { tensorType: { elemType } } });
  }

  encodeModel(name: string): Uint8Array {
    const opsetImport = [{ domain: '', version: OPSET_VERSION }];
    if (this.nodes.some((node) => node.domain === RUNTIME_DOMAIN)) {
      opsetImport.push({ domain: RUNTIME_DOMAIN, version: 1 });
    }
    return onnx.ModelProto.encode({
      irVersion: IR_VERSION,
      opsetImport,
      graph: {
        name,
        node: this.nodes,
        initializer: this.initializers,
        input: this.inputs,
        output: this.outputs,
      },
    }).finish();
  }

  private addInitializer(dataType: number, dims: number[], buffer: ArrayBuffer): string {
    const name = `constant_${this.initializers.length}`;
    this.initializers.push({ name, dataType, dims, rawData: new Uint8Array(buffer) });
    return name;
  }
}
