package datafile

import (
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

type testFile struct {
	Name string `yaml:"name" validate:"required"`
}

func decodeText(content string) (testFile, error) {
	return Decode[testFile](fstest.MapFS{"test.yaml": {Data: []byte(content)}}, "test.yaml")
}

func TestDecodeReadsAValidFile(t *testing.T) {
	file, err := decodeText("name: fade")

	require.NoError(t, err)
	assert.Equal(t, "fade", file.Name)
}

func TestDecodeNamesTheInvalidFile(t *testing.T) {
	testCases := map[string]string{
		"unknown key":   "name: fade\ntitle: taper",
		"duplicate key": "name: fade\nname: taper",
		"empty value":   `name: ""`,
	}
	for name, content := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := decodeText(content)

			assert.ErrorContains(t, err, "path=test.yaml")
		})
	}
}
