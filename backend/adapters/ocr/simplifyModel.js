import protobuf from "protobufjs";

// The PP-OCRv4 files spell out each layer's scaling and activation in eight arithmetic nodes, which
// take longer than the convolutions. ONNX Runtime fuses their equivalents below.

/** The fields of onnx.proto that these models use. */
const { root: SCHEMA } = protobuf.parse(`
  syntax = "proto2";
  message Model { optional int32 irVersion = 1; optional Graph graph = 7; repeated bytes opsets = 8; }
  message Graph {
    repeated Node nodes = 1; optional string name = 2; repeated Tensor initializers = 5;
    repeated bytes inputs = 11; repeated bytes outputs = 12;
  }
  message Node {
    repeated string inputs = 1; repeated string outputs = 2; optional string operator = 4;
    repeated bytes attributes = 5;
  }
  message Attribute {
    optional string name = 1; optional float number = 2; optional Tensor tensor = 5;
    optional int32 type = 20;
  }
  message Tensor {
    repeated int32 dims = 1; optional int32 type = 2; optional string name = 8; optional bytes data = 9;
  }`);
const Model = SCHEMA.lookupType("Model");
const Attribute = SCHEMA.lookupType("Attribute");

const FLOAT_TYPE = 1;
const DEFAULT_EPSILON = 1e-5;
const HARD_SWISH_OPERATORS = ["Add", "Clip", "Mul", "Div"];
const AFFINE_OPERATORS = ["Mul", "Add"];

const createFilledTensor = (name, length, value) => ({
  name,
  type: FLOAT_TYPE,
  dims: [length],
  data: Buffer.from(new Float32Array(length).fill(value).buffer),
});

/** x × clip(x + 3, 0, 6) ÷ 6 */
const rewriteHardSwish = ([add, , , divide]) => {
  const [x] = add.inputs;
  const alpha = Attribute.encode({ name: "alpha", type: FLOAT_TYPE, number: 1 / 6 }).finish();
  return [
    { operator: "HardSigmoid", inputs: [x], outputs: add.outputs, attributes: [alpha] },
    { operator: "Mul", inputs: [x, ...add.outputs], outputs: divide.outputs },
  ];
};

/** scale × x + bias, where both are scalars */
const rewriteAffine = ([multiply, add], constants, channelCount) => {
  const [scaleName, x] = multiply.inputs;
  const [scale, bias] = [scaleName, add.inputs[1]].map((name) =>
    constants.get(name).data.readFloatLE(),
  );
  const tensors = Object.entries({ scale, bias, mean: 0, variance: 1 - DEFAULT_EPSILON }).map(
    ([role, value]) => createFilledTensor(`${add.outputs[0]}/${role}`, channelCount, value),
  );
  const inputs = [x, ...tensors.map(({ name }) => name)];
  return { node: { operator: "BatchNormalization", inputs, outputs: add.outputs }, tensors };
};

const isConstant = ({ operator }) => operator === "Constant";

const readConstants = (nodes) =>
  new Map(
    nodes.map(({ outputs, attributes }) => [outputs[0], Attribute.decode(attributes[0]).tensor]),
  );

const selectUsedNodes = (candidates, consumers) => {
  const usedNames = new Set(consumers.flatMap(({ inputs }) => inputs));
  return candidates.filter(({ outputs }) => usedNames.has(outputs[0]));
};

/** Returns a faster ONNX file that computes what the PP-OCRv4 model in `bytes` does. */
export const simplifyModel = (bytes) => {
  const model = Model.decode(bytes);
  const constantNodes = model.graph.nodes.filter(isConstant);
  const constants = readConstants(constantNodes);
  const pendingNodes = model.graph.nodes.filter((node) => !isConstant(node));
  const startsWith = (operators) =>
    operators.every((operator, index) => pendingNodes[index]?.operator === operator);
  const nodes = [];
  while (pendingNodes.length) {
    if (startsWith(HARD_SWISH_OPERATORS)) {
      nodes.push(...rewriteHardSwish(pendingNodes.splice(0, HARD_SWISH_OPERATORS.length)));
    } else if (startsWith(AFFINE_OPERATORS) && constants.has(pendingNodes[0].inputs[0])) {
      const convolution = nodes.findLast(({ operator }) => operator === "Conv");
      const [channelCount] = constants.get(convolution.inputs[1]).dims;
      const affineNodes = pendingNodes.splice(0, AFFINE_OPERATORS.length);
      const { node, tensors } = rewriteAffine(affineNodes, constants, channelCount);
      nodes.push(node);
      model.graph.initializers.push(...tensors);
    } else {
      nodes.push(pendingNodes.shift());
    }
  }
  model.graph.nodes = [...selectUsedNodes(constantNodes, nodes), ...nodes];
  return Model.encode(model).finish();
};
