import {
  Attribute,
  createTensor,
  encodeFloatAttribute,
  encodeIntegerAttribute,
  Model,
  readFloats,
} from "./onnxFormat.js";

// The PP-OCRv4 files spell out each layer's scaling and activation in eight arithmetic nodes, which
// take longer than the convolutions. ONNX Runtime fuses their equivalents below.

const DEFAULT_EPSILON = 1e-5;

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

const addConstant = (constants, name, values, dims) => {
  constants.set(name, createTensor(name, values, dims));
  return name;
};

/** x × clip(x + 3, 0, 6) ÷ 6 */
const rewriteHardSwish = ([add, , , divide]) => {
  const [x] = add.inputs;
  const attributes = [encodeFloatAttribute("alpha", 1 / 6)];
  return [
    { operator: "HardSigmoid", inputs: [x], outputs: add.outputs, attributes },
    { operator: "Mul", inputs: [x, ...add.outputs], outputs: divide.outputs },
  ];
};

/** x + x × gate, where the gate has one value for each channel */
const rewriteResidualGate = ([gate, multiply, add], constants) => {
  const one = addConstant(constants, `${add.outputs[0]}/one`, Float32Array.of(1));
  return [
    gate,
    { operator: "Add", inputs: [...gate.outputs, one], outputs: multiply.outputs },
    { operator: "Mul", inputs: [multiply.inputs[0], ...multiply.outputs], outputs: add.outputs },
  ];
};

/** scale × x + bias, where both are scalars, and x has the channels of `convolution` */
const rewriteAffine = ([multiply, add], constants, convolution) => {
  const [channelCount] = constants.get(convolution.inputs[1]).dims;
  const [scaleName, x] = multiply.inputs;
  const [[scale], [bias]] = [scaleName, add.inputs[1]].map((name) =>
    readFloats(constants.get(name)),
  );
  const parameters = Object.entries({ scale, bias, mean: 0, variance: 1 - DEFAULT_EPSILON }).map(
    ([role, value]) =>
      addConstant(
        constants,
        `${add.outputs[0]}/${role}`,
        new Float32Array(channelCount).fill(value),
      ),
  );
  const inputs = [x, ...parameters];
  return { operator: "BatchNormalization", inputs, outputs: add.outputs, affine: { scale, bias } };
};

const rewriteNodes = (originalNodes, constants) => {
  const pendingNodes = [...originalNodes];
  const startsWith = (...operators) =>
    operators.every((operator, index) => pendingNodes[index]?.operator === operator);
  const nodes = [];
  while (pendingNodes.length) {
    if (startsWith("Add", "Clip", "Mul", "Div")) {
      nodes.push(...rewriteHardSwish(pendingNodes.splice(0, 4)));
    } else if (startsWith("HardSigmoid", "Mul", "Add")) {
      nodes.push(...rewriteResidualGate(pendingNodes.splice(0, 3), constants));
    } else if (startsWith("Mul", "Add") && constants.has(pendingNodes[0].inputs[0])) {
      const convolution = nodes.findLast(({ operator }) => operator === "Conv");
      nodes.push(rewriteAffine(pendingNodes.splice(0, 2), constants, convolution));
    } else {
      nodes.push(pendingNodes.shift());
    }
  }
  return nodes;
};

/** A 1 × 1 convolution has no padding, so its weights can absorb the scaling of its input. */
const foldAffineInputs = ({ nodes }, constants) => {
  for (const { inputs } of nodes.filter(({ operator }) => operator === "Conv")) {
    const [x, weightName, biasName] = inputs;
    const source = nodes.find(({ affine, outputs }) => affine && outputs[0] === x);
    const { dims } = constants.get(weightName);
    const [, inputCount, height, width] = dims;
    if (!source || !biasName || height * width > 1) continue;
    const { scale, bias } = source.affine;
    const weights = readFloats(constants.get(weightName));
    const biases = readFloats(constants.get(biasName)).map(
      (value, row) =>
        value + bias * sumValues(weights.subarray(row * inputCount, (row + 1) * inputCount)),
    );
    const scaledWeights = weights.map((weight) => weight * scale);
    addConstant(constants, weightName, scaledWeights, dims);
    addConstant(constants, biasName, biases);
    inputs[0] = source.inputs[0];
  }
};

/** Sums the first convolution's weights over red, green and blue. */
const convertInputToGrey = ({ nodes, inputs }, constants) => {
  const weightName = nodes[0].inputs[1];
  const [filterCount, colourCount, height, width] = constants.get(weightName).dims;
  const kernelSize = height * width;
  const sums = new Float32Array(filterCount * kernelSize);
  readFloats(constants.get(weightName)).forEach((weight, index) => {
    const filter = Math.floor(index / (colourCount * kernelSize));
    sums[filter * kernelSize + (index % kernelSize)] += weight;
  });
  addConstant(constants, weightName, sums, [filterCount, 1, height, width]);
  inputs[0].type.tensor.shape.dims[1] = { size: 1 };
};

const selectOutputClasses = ({ nodes, outputs: [output] }, constants, classes) => {
  const { dims } = output.type.tensor.shape;
  const axis = dims.length - 1;
  const inputs = [output.name, addConstant(constants, "classes", Int32Array.from(classes))];
  output.name = "selectedClasses";
  dims[axis] = { size: classes.length };
  const attributes = [encodeIntegerAttribute("axis", axis)];
  nodes.push({ operator: "Gather", inputs, outputs: [output.name], attributes });
};

const findUsedNames = ({ nodes, outputs }) =>
  new Set([outputs[0].name, ...nodes.flatMap(({ inputs }) => inputs)]);

const removeUnusedNodes = (graph) => {
  const usedNames = findUsedNames(graph);
  graph.nodes = graph.nodes.filter(({ outputs }) => usedNames.has(outputs[0]));
};

const isConstant = ({ operator }) => operator === "Constant";

const readConstants = (nodes) =>
  new Map(
    nodes.map(({ outputs, attributes }) => [outputs[0], Attribute.decode(attributes[0]).tensor]),
  );

/**
 * Returns a faster ONNX file that computes what the PP-OCRv4 model in `bytes` does, from one grey
 * plane. With `outputClasses`, it returns only the probabilities at those indexes.
 */
export const simplifyModel = (bytes, outputClasses) => {
  const model = Model.decode(bytes);
  const { graph } = model;
  const constants = readConstants(graph.nodes.filter(isConstant));
  const operations = graph.nodes.filter((node) => !isConstant(node));
  graph.nodes = rewriteNodes(operations, constants);
  foldAffineInputs(graph, constants);
  convertInputToGrey(graph, constants);
  if (outputClasses) selectOutputClasses(graph, constants, outputClasses);
  removeUnusedNodes(graph);
  graph.initializers = [...findUsedNames(graph)]
    .filter((name) => constants.has(name))
    .map((name) => ({ ...constants.get(name), name }));
  return Model.encode(model).finish();
};
