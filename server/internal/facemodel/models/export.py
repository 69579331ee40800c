"""Regenerates the model files in this directory from Google's MediaPipe npm packages.

README.md gives the command. Building and testing the server do not need this script.
"""

import hashlib
import json
import os
import subprocess
import tarfile
import tempfile
from pathlib import Path

# ONNX Runtime, which tf2onnx imports, reads this variable when it loads.
os.environ["ORT_DISABLE_TELEMETRY"] = "1"

import numpy as np
import onnx
import tf2onnx
from google.protobuf import empty_pb2, unknown_fields
from onnx import helper, numpy_helper

OUTPUT_DIRECTORY = Path(__file__).parent
DETECTION_PACKAGE = "@mediapipe/face_detection@0.4.1646425229"
MESH_PACKAGE = "@mediapipe/face_mesh@0.4.1633559619"
MESH_ASSETS = "face_mesh_solution_packed_assets.data"
MESH_MODEL_RANGE = slice(2495952, 3737848)
GEOMETRY_RANGE = slice(3737848, 3757224)
# ONNX Runtime's fast convolution layout needs a channel count that is a multiple of this.
CHANNEL_BLOCK_SIZE = 8


def read_package_file(package: str, file_name: str) -> bytes:
    with tempfile.TemporaryDirectory() as directory:
        command = ["npm", "pack", "--silent", package]
        archive_name = subprocess.check_output(command, cwd=directory, text=True).strip()
        with tarfile.open(Path(directory, archive_name)) as archive:
            return archive.extractfile(f"package/{file_name}").read()


def convert_model(tflite: bytes, input_name: str) -> onnx.ModelProto:
    """Returns the model with a planar (NCHW) input and inferred tensor shapes."""
    with tempfile.TemporaryDirectory() as directory:
        path = Path(directory, "model.tflite")
        path.write_bytes(tflite)
        model, _ = tf2onnx.convert.from_tflite(str(path), opset=17, inputs_as_nchw=[input_name])
    return onnx.shape_inference.infer_shapes(model)


def align_channel_count(channel_count: int) -> int:
    return -(-channel_count // CHANNEL_BLOCK_SIZE) * CHANNEL_BLOCK_SIZE


class GraphRewriter:
    """Rewrites a graph into equivalent operators that stay in the fast convolution layout."""

    def __init__(self, model: onnx.ModelProto) -> None:
        self.model = model
        graph = model.graph
        self.constants = {tensor.name: numpy_helper.to_array(tensor) for tensor in graph.initializer}
        self.shapes = {value.name: value.type.tensor_type.shape.dim for value in graph.value_info}
        self.head_names = {n.input[0] for n in graph.node if n.op_type in ("Reshape", "Transpose")}

    def add_constant(self, values: np.ndarray) -> str:
        name = f"constant_{len(self.constants)}"
        self.constants[name] = values.astype(np.float32)
        return name

    def scale_channels(self, source: str, factors: np.ndarray, target: str) -> onnx.NodeProto:
        weights = self.add_constant(factors.reshape(-1, 1, 1, 1))
        return helper.make_node("Conv", [source, weights], [target], group=len(factors))

    def rewrite_prelu(self, node: onnx.NodeProto) -> list[onnx.NodeProto]:
        """PRelu(x, slope) = slope * x + (1 - slope) * Relu(x)."""
        source, target = node.input[0], node.output[0]
        slopes = self.constants[node.input[1]].ravel()
        linear, intermediate, rectified = (f"{target}_{index}" for index in range(3))
        if slopes.max() <= 1:
            # A non-negative factor commutes with Relu, which then fuses into the convolution.
            nodes = [
                self.scale_channels(source, 1 - slopes, intermediate),
                helper.make_node("Relu", [intermediate], [rectified]),
            ]
        else:
            nodes = [
                helper.make_node("Relu", [source], [intermediate]),
                self.scale_channels(intermediate, 1 - slopes, rectified),
            ]
        return nodes + [
            self.scale_channels(source, slopes, linear),
            helper.make_node("Add", [linear, rectified], [target]),
        ]

    def rewrite_pad(self, node: onnx.NodeProto) -> list[onnx.NodeProto]:
        """Every Pad in these models appends zero channels, as does an identity convolution."""
        source, target = node.input[0], node.output[0]
        source_count, target_count = (
            align_channel_count(self.shapes[name][1].dim_value) for name in (source, target)
        )
        if source_count == target_count:
            return [helper.make_node("Identity", [source], [target])]
        weights = self.add_constant(np.eye(target_count, source_count)[:, :, None, None])
        return [helper.make_node("Conv", [source, weights], [target])]

    def rewrite_conv(self, node: onnx.NodeProto) -> list[onnx.NodeProto]:
        """Appends zero weights up to aligned channel counts, except at the model's input and outputs."""
        weights, biases = (self.constants[name] for name in node.input[1:])
        output_count, input_count = weights.shape[:2]
        if node.output[0] not in self.head_names:
            output_count = align_channel_count(output_count)
        group = next((a for a in node.attribute if a.name == "group" and a.i > 1), None)
        if group:
            group.i = output_count
        elif node.input[0] != self.model.graph.input[0].name:
            input_count = align_channel_count(input_count)
        padding = [(0, output_count - weights.shape[0]), (0, input_count - weights.shape[1])]
        node.input[1] = self.add_constant(np.pad(weights, padding + [(0, 0), (0, 0)]))
        node.input[2] = self.add_constant(np.pad(biases, padding[0]))
        return [node]

    def rewrite_model(self) -> onnx.ModelProto:
        graph = self.model.graph
        rewrites = {"PRelu": self.rewrite_prelu, "Pad": self.rewrite_pad, "Conv": self.rewrite_conv}
        nodes = []
        for node in graph.node:
            nodes += rewrites[node.op_type](node) if node.op_type in rewrites else [node]
        used_names = sorted({name for node in nodes for name in node.input} & self.constants.keys())
        initializers = [numpy_helper.from_array(self.constants[name], name) for name in used_names]
        return helper.make_model(
            helper.make_graph(nodes, "model", graph.input, graph.output, initializers),
            opset_imports=self.model.opset_import,
            ir_version=self.model.ir_version,
        )


def expose_feature_map(model: onnx.ModelProto) -> None:
    """Adds the mesh model's last 6x6 activation, the input of its last MaxPool, as an output."""
    last_pool = [node for node in model.graph.node if node.op_type == "MaxPool"][-1]
    model.graph.node.append(helper.make_node("Identity", [last_pool.input[0]], ["feature_map"]))
    output = helper.make_tensor_value_info("feature_map", onnx.TensorProto.FLOAT, [1, 128, 6, 6])
    model.graph.output.append(output)


def read_protobuf_field(message: bytes, field_number: int) -> list:
    fields = unknown_fields.UnknownFieldSet(empty_pb2.Empty.FromString(message))
    return [field.data for field in fields if field.field_number == field_number]


def extract_canonical_mesh(geometry: bytes) -> bytes:
    """Returns GeometryPipelineMetadata.canonical_mesh.vertex_buffer (x, y, z, u, v) as x, y, z rows."""
    [mesh] = read_protobuf_field(geometry, 1)
    vertices = np.array(read_protobuf_field(mesh, 3), np.uint32).view(np.float32).reshape(-1, 5)
    return json.dumps(vertices[:, :3].astype(float).round(4).tolist()).encode()


def main() -> None:
    assets = read_package_file(MESH_PACKAGE, MESH_ASSETS)
    short_range, full_range = (
        convert_model(read_package_file(DETECTION_PACKAGE, f"face_detection_{name}.tflite"), "input")
        for name in ("short_range", "full_range")
    )
    mesh = convert_model(assets[MESH_MODEL_RANGE], "input_1")
    expose_feature_map(mesh)
    files = {
        "canonical_mesh.json": extract_canonical_mesh(assets[GEOMETRY_RANGE]),
        # The rewrite makes this model slower.
        "face_detection_full_range.onnx": full_range.SerializeToString(),
        "face_detection_short_range.onnx": GraphRewriter(short_range).rewrite_model().SerializeToString(),
        "face_landmark.onnx": GraphRewriter(mesh).rewrite_model().SerializeToString(),
    }
    for name, content in files.items():
        (OUTPUT_DIRECTORY / name).write_bytes(content)
    checksums = [f"{hashlib.sha256(content).hexdigest()}  {name}\n" for name, content in files.items()]
    (OUTPUT_DIRECTORY / "SHA256SUMS").write_text("".join(checksums))


if __name__ == "__main__":
    main()
