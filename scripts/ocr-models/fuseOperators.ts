import { createAttribute } from './graphBuilder';
import type { ImportedNetwork, NetworkNode } from './importedNetwork';

// PaddleOCR's export follows each convolution with up to eight element-wise operators, and each is
// a pass over the whole feature map. These rewrites compute the same function in fewer passes.

/** `y = scale * x + offset`. */
interface Affine {
  scale: number;
  offset: number;
  multiplication: NetworkNode;
  addition: NetworkNode;
}

function findScalar(network: ImportedNetwork, node: NetworkNode): number | undefined {
  const constant = node.input.map((name) => network.constants.get(name)).find(Boolean);
  return constant?.values.length === 1 ? constant.values[0] : undefined;
}

function findAffineAfter(network: ImportedNetwork, node: NetworkNode): Affine | undefined {
  const multiplication = network.getOnlyConsumer(node);
  const addition = multiplication && network.getOnlyConsumer(multiplication);
  if (multiplication?.opType !== 'Mul' || addition?.opType !== 'Add') return undefined;
  const scale = findScalar(network, multiplication);
  const offset = findScalar(network, addition);
  if (scale === undefined || offset === undefined) return undefined;
  return { scale, offset, multiplication, addition };
}

function getBiases(network: ImportedNetwork, convolution: NetworkNode): Float32Array {
  const [, weightsName, biasesName] = convolution.input;
  if (biasesName) return network.getConstant(biasesName).values;
  return new Float32Array(network.getConstant(weightsName).dims[0] ?? 0);
}

function setParameters(
  network: ImportedNetwork,
  convolution: NetworkNode,
  weightScale: number,
  biases: Float32Array,
): void {
  const { dims, values } = network.getConstant(convolution.input[1]);
  const weights = values.map((weight) => weight * weightScale);
  convolution.input.splice(1, 2, network.addConstant(weights, dims), network.addConstant(biases));
}

function fuseAffineAfterConvolution(network: ImportedNetwork, convolution: NetworkNode): void {
  const affine = findAffineAfter(network, convolution);
  if (!affine) return;
  const biases = getBiases(network, convolution).map((bias) => affine.scale * bias + affine.offset);
  setParameters(network, convolution, affine.scale, biases);
  network.removeNode(affine.multiplication);
  network.absorbConsumer(convolution, affine.addition);
}

/** Rewrites `x * Clip(x + 3, 0, 6) / 6` as `x * HardSigmoid(x)`, and returns the product. */
function fuseHardSwish(
  network: ImportedNetwork,
  convolution: NetworkNode,
): NetworkNode | undefined {
  const [addition, product] = network.getConsumers(convolution);
  const clip = addition && network.getOnlyConsumer(addition);
  const division = product && network.getOnlyConsumer(product);
  if (!addition || !product || clip?.opType !== 'Clip' || division?.opType !== 'Div') {
    return undefined;
  }
  addition.opType = 'HardSigmoid';
  addition.input = [convolution.output];
  addition.attribute = [createAttribute('alpha', { float: 1 / 6 })];
  network.absorbConsumer(addition, clip);
  network.absorbConsumer(product, division);
  return product;
}

function isPointwiseConvolution(network: ImportedNetwork, node: NetworkNode): boolean {
  if (node.opType !== 'Conv') return false;
  const kernelShape = network.getConstant(node.input[1]).dims.slice(2);
  return kernelShape.every((side) => side === 1);
}

function fuseAffineBeforeConvolution(
  network: ImportedNetwork,
  { scale, offset }: Affine,
  convolution: NetworkNode,
): void {
  const weights = network.getConstant(convolution.input[1]).values;
  const biases = getBiases(network, convolution).map((bias, index, { length }) => {
    const rowLength = weights.length / length;
    const row = weights.subarray(index * rowLength, (index + 1) * rowLength);
    return bias + offset * row.reduce((sum, weight) => sum + weight);
  });
  setParameters(network, convolution, scale, biases);
}

/**
 * A 1 x 1 convolution absorbs the affine map before it. A padded one cannot, because the padding
 * would gain the offset, so there the two operators become one BatchNormalization.
 */
function fuseAffineAfterActivation(
  network: ImportedNetwork,
  activation: NetworkNode,
  channelCount: number,
): void {
  const affine = findAffineAfter(network, activation);
  if (!affine) return;
  network.removeNode(affine.multiplication);
  const consumer = network.getOnlyConsumer(affine.addition);
  if (consumer && isPointwiseConvolution(network, consumer)) {
    fuseAffineBeforeConvolution(network, affine, consumer);
    network.absorbConsumer(activation, affine.addition);
    return;
  }
  const [mean, variance] = [0, 1];
  const parameters = [affine.scale, affine.offset, mean, variance].map((value) =>
    network.addConstant(new Float32Array(channelCount).fill(value)),
  );
  affine.addition.opType = 'BatchNormalization';
  affine.addition.input = [activation.output, ...parameters];
  affine.addition.attribute = [createAttribute('epsilon', { float: 0 })];
}

export function fuseOperators(network: ImportedNetwork): void {
  for (const convolution of network.nodes.filter((node) => node.opType === 'Conv')) {
    fuseAffineAfterConvolution(network, convolution);
    const activation = fuseHardSwish(network, convolution);
    if (activation) {
      fuseAffineAfterActivation(network, activation, getBiases(network, convolution).length);
    }
  }
}
