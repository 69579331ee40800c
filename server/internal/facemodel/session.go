package facemodel

import (
	"errors"
	"fmt"

	ort "github.com/yalue/onnxruntime_go"
)

// modelSpec describes a model whose one input is a square planar RGB image.
type modelSpec struct {
	fileName     string
	inputName    string
	inputSide    int64
	outputNames  []string
	outputShapes []ort.Shape
}

type session struct {
	spec    modelSpec
	runtime *ort.DynamicAdvancedSession
}

func newSession(spec modelSpec) (*session, error) {
	content, err := readModelFile(spec.fileName)
	if err != nil {
		return nil, err
	}
	options, err := ort.NewSessionOptions()
	if err != nil {
		return nil, err
	}
	defer destroy(options)
	// Callers run one scan per core, so threads within a scan would only contend.
	if err := errors.Join(options.SetIntraOpNumThreads(1), options.SetInterOpNumThreads(1)); err != nil {
		return nil, err
	}
	runtime, err := ort.NewDynamicAdvancedSessionWithONNXData(
		content, []string{spec.inputName}, spec.outputNames, options)
	if err != nil {
		return nil, err
	}
	return &session{spec: spec, runtime: runtime}, nil
}

// run returns the model's outputs in the order of spec.outputNames.
func (s *session) run(input []float32) ([][]float32, error) {
	inputTensor, err := ort.NewTensor(ort.NewShape(1, 3, s.spec.inputSide, s.spec.inputSide), input)
	if err != nil {
		return nil, fmt.Errorf("create input of %s: %w", s.spec.fileName, err)
	}
	defer destroy(inputTensor)

	outputs := make([][]float32, len(s.spec.outputShapes))
	outputTensors := make([]ort.Value, len(outputs))
	for index, shape := range s.spec.outputShapes {
		tensor, err := ort.NewEmptyTensor[float32](shape)
		if err != nil {
			return nil, fmt.Errorf("create output %d of %s: %w", index, s.spec.fileName, err)
		}
		defer destroy(tensor)
		// The data is Go memory, so it outlives the tensor.
		outputs[index], outputTensors[index] = tensor.GetData(), tensor
	}
	if err := s.runtime.Run([]ort.Value{inputTensor}, outputTensors); err != nil {
		return nil, fmt.Errorf("run %s: %w", s.spec.fileName, err)
	}
	return outputs, nil
}

// destroy releases a tensor or session options, which fails only if it was already released.
func destroy(resource interface{ Destroy() error }) {
	_ = resource.Destroy()
}
