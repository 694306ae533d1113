import protobuf from "protobufjs";

/** The fields of onnx.proto that these models use. */
const { root: SCHEMA } = protobuf.parse(`
  syntax = "proto2";
  message Model { optional int32 irVersion = 1; optional Graph graph = 7; repeated bytes opsets = 8; }
  message Graph {
    repeated Node nodes = 1; optional string name = 2; repeated Tensor initializers = 5;
    repeated Value inputs = 11; repeated Value outputs = 12;
  }
  message Value { optional string name = 1; optional ValueType type = 2; }
  message ValueType { optional TensorType tensor = 1; }
  message TensorType { optional int32 type = 1; optional Shape shape = 2; }
  message Shape { repeated Dimension dims = 1; }
  message Dimension { optional int32 size = 1; optional string name = 2; }
  message Node {
    repeated string inputs = 1; repeated string outputs = 2; optional string operator = 4;
    repeated bytes attributes = 5;
  }
  message Attribute {
    optional string name = 1; optional float number = 2; optional int32 integer = 3;
    optional Tensor tensor = 5; optional int32 type = 20;
  }
  message Tensor {
    repeated int32 dims = 1; optional int32 type = 2; optional string name = 8; optional bytes data = 9;
  }`);
export const Model = SCHEMA.lookupType("Model");
export const Attribute = SCHEMA.lookupType("Attribute");

const TENSOR_TYPES = { Float32Array: 1, Int32Array: 6 };
const ATTRIBUTE_TYPES = { float: 1, integer: 2 };

/** `values` is a `Float32Array` or an `Int32Array`. */
export const createTensor = (name, values, dims = [values.length]) => ({
  name,
  type: TENSOR_TYPES[values.constructor.name],
  dims,
  data: Buffer.from(values.buffer),
});

export const readFloats = ({ data }) => new Float32Array(new Uint8Array(data).buffer);

export const encodeFloatAttribute = (name, number) =>
  Attribute.encode({ name, type: ATTRIBUTE_TYPES.float, number }).finish();

export const encodeIntegerAttribute = (name, integer) =>
  Attribute.encode({ name, type: ATTRIBUTE_TYPES.integer, integer }).finish();
