import { onnx } from 'onnx-proto';

import { FLOAT } from './graphBuilder';

export interface Constant {
  dims: number[];
  values: Float32Array;
}

export interface NetworkNode {
  opType: string;
  input: string[];
  /** Every operator of the detector has one output. */
  output: string;
  attribute: onnx.IAttributeProto[];
}

/** An editable copy of a model whose weights are all float `Constant` nodes. */
export class ImportedNetwork {
  /** In topological order. */
  nodes: NetworkNode[] = [];
  readonly constants = new Map<string, Constant>();

  constructor(modelBytes: Uint8Array) {
    for (const node of onnx.ModelProto.decode(modelBytes).graph?.node ?? []) {
      const { opType, input, output, attribute } = onnx.NodeProto.create(node);
      const tensor = opType === 'Constant' && attribute[0]?.t;
      if (tensor) {
        const { dims, rawData } = onnx.TensorProto.create(tensor);
        const values = new Float32Array(new Uint8Array(rawData).buffer);
        this.constants.set(output.join(), { dims: dims.map(Number), values });
      } else {
        this.nodes.push({ opType, input, output: output.join(), attribute });
      }
    }
  }

  getConstant(name: string | undefined): Constant {
    const constant = this.constants.get(name ?? '');
    if (!constant) throw new Error(`${name} is not a constant`);
    return constant;
  }

  /** Returns the name of the new constant. */
  addConstant(values: Float32Array, dims = [values.length]): string {
    const name = `fused_${this.constants.size}`;
    this.constants.set(name, { dims, values });
    return name;
  }

  getConsumers(node: NetworkNode): NetworkNode[] {
    return this.nodes.filter((candidate) => candidate.input.includes(node.output));
  }

  getOnlyConsumer(node: NetworkNode): NetworkNode | undefined {
    const consumers = this.getConsumers(node);
    return consumers.length === 1 ? consumers[0] : undefined;
  }

  removeNode(node: NetworkNode): void {
    this.nodes = this.nodes.filter((candidate) => candidate !== node);
  }

  /** Removes `consumer`, after its work has moved into `node`. */
  absorbConsumer(node: NetworkNode, consumer: NetworkNode): void {
    node.output = consumer.output;
    this.removeNode(consumer);
  }

  exportNodes(): onnx.INodeProto[] {
    return this.nodes.map((node) => ({ ...node, output: [node.output] }));
  }

  exportInitializers(): onnx.ITensorProto[] {
    const usedNames = new Set(this.nodes.flatMap((node) => node.input));
    return [...this.constants]
      .filter(([name]) => usedNames.has(name))
      .map(([name, { dims, values }]) => ({
        name,
        dims,
        dataType: FLOAT,
        rawData: new Uint8Array(values.buffer),
      }));
  }
}
