// Package corpus holds the labelled messages that train the risk model and serve as the coach's
// regression tests. The messages and their labels are model-written.
package corpus

import (
	"embed"
	"encoding/json"
	"fmt"
	"io/fs"
	"strings"
)

//go:embed data
var dataFiles embed.FS

// Message is one line of a data file. The file's name is its label.
type Message struct {
	Topic        string `json:"topic"`
	PreviousText string `json:"previousMessage"`
	Text         string `json:"message"`
	// ExpectedAny lists terms of which a correct answer contains at least one.
	ExpectedAny []string `json:"expectedAny"`
}

// LoadMessages returns the messages of the files whose name, without extension, matches namePattern.
func LoadMessages(namePattern string) ([]Message, error) {
	paths, err := fs.Glob(dataFiles, "data/"+namePattern+".jsonl")
	if err != nil {
		return nil, fmt.Errorf("list corpus files (namePattern=%s): %w", namePattern, err)
	}
	var messages []Message
	for _, path := range paths {
		content, err := dataFiles.ReadFile(path)
		if err != nil {
			return nil, fmt.Errorf("read corpus file: %w", err)
		}
		for line := range strings.Lines(string(content)) {
			var message Message
			if err := json.Unmarshal([]byte(line), &message); err != nil {
				return nil, fmt.Errorf("parse corpus file (path=%s): %w", path, err)
			}
			messages = append(messages, message)
		}
	}
	return messages, nil
}
