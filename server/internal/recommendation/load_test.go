package recommendation

import (
	"io/fs"
	"maps"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/require"
)

const validItem = `
title: Test cut
aliases: [test cut]
tags: {hairLengths: [short], styleExpression: neutral}
bestFor: [oval]
favoredTraits: [long-face]
reasons: {oval: It suits an oval.}
cautions: {round: It widens a round face.}
adjustments: {short-face: add height}
detail: [{heading: Upkeep, paragraphs: [Trim monthly.]}]
`

func copyEmbeddedFiles(t *testing.T) fstest.MapFS {
	t.Helper()
	files := fstest.MapFS{}
	require.NoError(t, fs.WalkDir(embeddedFiles, ".", func(filePath string, file fs.DirEntry, err error) error {
		if err != nil || file.IsDir() {
			return err
		}
		content, err := embeddedFiles.ReadFile(filePath)
		files[filePath] = &fstest.MapFile{Data: content}
		return err
	}))
	return files
}

func loadWithFile(t *testing.T, filePath, content string) (*Catalog, error) {
	t.Helper()
	files := copyEmbeddedFiles(t)
	files[filePath] = &fstest.MapFile{Data: []byte(content)}
	return loadCatalogFrom(files)
}

func TestLoadTakesIDAndCategoryFromThePath(t *testing.T) {
	catalog, err := loadWithFile(t, "data/items/hair/a-test-cut.yaml", validItem)

	require.NoError(t, err)
	actual := catalog.ListItems()[0]
	require.Equal(t, "a-test-cut", actual.ID)
	require.Equal(t, Hair, actual.Category)
}

func TestLoadRejectsInvalidItem(t *testing.T) {
	testCases := map[string]struct{ original, replacement, expected string }{
		"unknown field":          {"title:", "name:", `unknown field "name"`},
		"empty title":            {"Test cut", `""`, "Title"},
		"uppercase alias":        {"[test cut]", "[Test]", "Aliases"},
		"duplicate alias":        {"[test cut]", "[buzz cut]", `alias "buzz cut"`},
		"unknown tag":            {"[short]", "[tiny]", "HairLengths"},
		"unknown shape":          {"{round:", "{pear:", "Cautions[pear]"},
		"unknown favored trait":  {"[long-face]", "[tall]", "FavoredTraits"},
		"unknown adjustment":     {"{short-face:", "{tall:", "Adjustments[tall]"},
		"reason without period":  {"an oval.", "an oval", "Reasons[oval]"},
		"bestFor without reason": {"[oval]", "[heart]", `bestFor has shape "heart"`},
		"reason and caution":     {"{round:", "{oval:", "both reasons and cautions"},
		"empty section":          {"[Trim monthly.]", "[]", "Paragraphs"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			content := strings.Replace(validItem, testCase.original, testCase.replacement, 1)

			_, err := loadWithFile(t, "data/items/hair/test-cut.yaml", content)

			require.ErrorContains(t, err, testCase.expected)
			require.ErrorContains(t, err, "test-cut")
		})
	}
}

func TestLoadRejectsInvalidFile(t *testing.T) {
	testCases := map[string]struct{ filePath, content, expected string }{
		"unknown category":     {"data/items/hats/test-cut.yaml", validItem, "path must end in"},
		"invalid file name":    {"data/items/hair/Test_Cut.yml", validItem, "path must end in"},
		"duplicate ID":         {"data/items/beard/buzz-cut.yaml", validItem, `id "buzz-cut"`},
		"missing traits":       {observationsPath, "long-face: {slight: [A], marked: [B]}", observationsPath},
		"style without reason": {stylesToAvoidPath, "oval: [{category: hair, title: A}]", "Reason"},
		"no styles to avoid":   {stylesToAvoidPath, "{}", "shape oval has no guide style to avoid"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := loadWithFile(t, testCase.filePath, testCase.content)

			require.ErrorContains(t, err, testCase.expected)
		})
	}
}

func TestLoadRejectsInsufficientCoverage(t *testing.T) {
	testCases := map[string]struct{ removedPrefix, expected string }{
		"category":           {"data/items/glasses/", "shape oval has 0 glasses items, expected at least 6"},
		"texture and length": {"data/items/hair/box-braids", "shape oblong has 3 long, coily hairstyles"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			files := copyEmbeddedFiles(t)
			maps.DeleteFunc(files, func(filePath string, _ *fstest.MapFile) bool {
				return strings.HasPrefix(filePath, testCase.removedPrefix)
			})

			_, err := loadCatalogFrom(files)

			require.ErrorContains(t, err, testCase.expected)
		})
	}
}
