package main

import (
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ovalo.app/server/internal/analysis/estimator"
)

func newDirectory(row string) fstest.MapFS {
	return fstest.MapFS{
		"manifest.csv":   {Data: []byte("path,set,subject_id,expression,shape\n" + row)},
		"landmarks.json": {Data: []byte("{}")},
	}
}

func TestReadRecordsTreatsPhotoWithoutSubjectAsOnePerson(t *testing.T) {
	actual, err := readRecords(newDirectory("a.jpg,labelled,,,heart"))
	require.NoError(t, err)
	assert.Equal(t, []record{{path: "a.jpg", set: labelledSet, subjectID: "a.jpg", shapeIndex: estimator.HeartIndex}}, actual)
}

func TestReadRecordsRejectsInvalidRow(t *testing.T) {
	testCases := map[string]struct{ row, expected string }{
		"unknown set":      {"a.jpg,selfies,,,", "line 2: set must be one of"},
		"unlearned shape":  {"a.jpg,labelled,,,diamond", "line 2: shape must be one of"},
		"missing template": {"a.jpg,studio,1,neutral,", `line 2: landmarks.json must have 189 points for "a.jpg"`},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := readRecords(newDirectory(testCase.row))
			assert.ErrorContains(t, err, testCase.expected)
		})
	}
}
