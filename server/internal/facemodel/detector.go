package facemodel

import (
	"cmp"
	"math"
	"slices"

	ort "github.com/yalue/onnxruntime_go"
	"gonum.org/v1/gonum/spatial/r2"
)

// regressorLength is the number of values per anchor: a box, then six keypoints, eyes first.
const regressorLength = 16

// Detection is a face candidate. Positions and Size are fractions of the input's side.
type Detection struct {
	Logit  float64
	Center r2.Vec
	Size   float64
	// EyeAxis points from the eye on the viewer's left to the other.
	EyeAxis r2.Vec
}

// Detector finds face candidates.
type Detector struct {
	session *session
	anchors []r2.Vec
}

func shortRangeSpec() modelSpec {
	return modelSpec{
		fileName:     "face_detection_short_range.onnx",
		inputName:    "input",
		inputSide:    128,
		outputNames:  []string{"regressors", "classificators"},
		outputShapes: []ort.Shape{{1, 896, regressorLength}, {1, 896, 1}},
	}
}

func fullRangeSpec() modelSpec {
	return modelSpec{
		fileName:     "face_detection_full_range.onnx",
		inputName:    "input",
		inputSide:    192,
		outputNames:  []string{"reshaped_regressor_face_4", "reshaped_classifier_face_4"},
		outputShapes: []ort.Shape{{1, 2304, regressorLength}, {1, 2304, 1}},
	}
}

func newShortRangeDetector(loaded *session) *Detector {
	return &Detector{session: loaded, anchors: append(listAnchors(16, 2), listAnchors(8, 6)...)}
}

func newFullRangeDetector(loaded *session) *Detector {
	return &Detector{session: loaded, anchors: listAnchors(48, 1)}
}

func listAnchors(gridSide, anchorsPerCell int) []r2.Vec {
	anchors := make([]r2.Vec, gridSide*gridSide*anchorsPerCell)
	for index := range anchors {
		cell := index / anchorsPerCell
		center := r2.Vec{X: float64(cell%gridSide) + 0.5, Y: float64(cell/gridSide) + 0.5}
		anchors[index] = r2.Scale(1/float64(gridSide), center)
	}
	return anchors
}

// InputSide returns the width and height of the detector's input, in pixels.
func (d *Detector) InputSide() int {
	return int(d.session.spec.inputSide)
}

// Detect returns the candidates whose logit is positive, highest first. input is planar RGB from
// 0 to 1, and is overwritten.
func (d *Detector) Detect(input []float32) ([]Detection, error) {
	for index, value := range input {
		input[index] = 2*value - 1
	}
	outputs, err := d.session.run(input)
	if err != nil {
		return nil, err
	}
	var detections []Detection
	for index, logit := range outputs[1] {
		if logit > 0 {
			regressor := outputs[0][index*regressorLength:]
			detections = append(detections, d.decodeAnchor(d.anchors[index], regressor, logit))
		}
	}
	return mergeOverlapping(detections), nil
}

func (d *Detector) decodeAnchor(anchor r2.Vec, regressor []float32, logit float32) Detection {
	side := float64(d.InputSide())
	readOffset := func(index int) r2.Vec {
		return r2.Vec{X: float64(regressor[index]) / side, Y: float64(regressor[index+1]) / side}
	}
	return Detection{
		Logit:   float64(logit),
		Center:  r2.Add(anchor, readOffset(0)),
		Size:    readOffset(2).X,
		EyeAxis: r2.Sub(readOffset(6), readOffset(4)),
	}
}

// mergeOverlapping is weighted non-maximum suppression: each face becomes the mean of its
// detections, weighted by probability, and keeps the highest logit.
func mergeOverlapping(detections []Detection) []Detection {
	slices.SortStableFunc(detections, func(a, b Detection) int { return cmp.Compare(b.Logit, a.Logit) })
	var merged []Detection
	for len(detections) > 0 {
		best := detections[0]
		group, remaining := []Detection{best}, []Detection{}
		for _, detection := range detections[1:] {
			if r2.Norm(r2.Sub(detection.Center, best.Center)) < best.Size/2 {
				group = append(group, detection)
			} else {
				remaining = append(remaining, detection)
			}
		}
		merged, detections = append(merged, averageDetections(group)), remaining
	}
	return merged
}

func averageDetections(group []Detection) Detection {
	mean, totalWeight := Detection{Logit: group[0].Logit}, 0.0
	for _, detection := range group {
		weight := 1 / (1 + math.Exp(-detection.Logit))
		totalWeight += weight
		share := weight / totalWeight
		mean.Center = r2.Add(mean.Center, r2.Scale(share, r2.Sub(detection.Center, mean.Center)))
		mean.EyeAxis = r2.Add(mean.EyeAxis, r2.Scale(share, r2.Sub(detection.EyeAxis, mean.EyeAxis)))
		mean.Size += share * (detection.Size - mean.Size)
	}
	return mean
}
