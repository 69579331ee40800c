package coach

import (
	"regexp"
	"slices"

	"ovalo.app/server/internal/recommendation"
)

// minVersatileTextureCount is how many textures a hairstyle must suit to be offered to a user who
// has not named theirs.
const minVersatileTextureCount = 3

// preferenceWords are the words of a message that only narrows the previous answer: "curly, short".
const preferenceWords = "face shape hair texture length straight wavy curly coily thick fine thin " +
	"short shorter medium long longer men women fine hair thick hair"

// The words by which a message narrows a list of hairstyles. The coach never infers these from a scan.
var (
	masculinePattern = regexp.MustCompile(`\b(barber|barbers|barbershop|guy|guys|man|men|mens|male|boy|dude|masculine|masc|\d\d m)\b`)
	femininePattern  = regexp.MustCompile(`\b(woman|women|womens|girl|girls|female|lady|feminine|femme|\d\d f)\b`)
	texturePatterns  = map[recommendation.HairTexture]*regexp.Regexp{
		"straight": regexp.MustCompile(`\bstraight\b`),
		"wavy":     regexp.MustCompile(`\b(wavy|2 [abc])\b`),
		"curly":    regexp.MustCompile(`\b(curly|curls|3 [abc])\b`),
		"coily":    regexp.MustCompile(`\b(coily|coils|kinky|afro|natural hair|4 [abc])\b`),
	}
	lengthPatterns = map[recommendation.HairLength]*regexp.Regexp{
		"short":  regexp.MustCompile(`\b(short|shorter)\b`),
		"medium": regexp.MustCompile(`\b(medium|mid length|shoulder length)\b`),
		"long":   regexp.MustCompile(`^long\b( and|$)|\b(and|something|is) long(er)?$|\blong (hair|haircuts?|hairstyles?|styles?)\b|\bkeep (it long|the length|my length)\b`),
	}
)

// selectHairstyles applies each preference that the user has stated, unless it would leave nothing.
func selectHairstyles(items []recommendation.Item, conversation conversation) []recommendation.Item {
	text := conversation.current.text
	for _, message := range conversation.antecedents {
		text += " " + message.text
	}
	hasTexture := false
	for _, texture := range []recommendation.HairTexture{"coily", "curly", "wavy", "straight"} {
		if texturePatterns[texture].MatchString(text) {
			hasTexture = true
			items = filterItems(items, func(tags recommendation.Tags) bool { return slices.Contains(tags.HairTextures, texture) })
		}
	}
	for _, length := range []recommendation.HairLength{"short", "medium", "long"} {
		if lengthPatterns[length].MatchString(text) {
			items = filterItems(items, func(tags recommendation.Tags) bool { return slices.Contains(tags.HairLengths, length) })
		}
	}
	if !hasTexture {
		items = filterItems(items, func(tags recommendation.Tags) bool { return len(tags.HairTextures) >= minVersatileTextureCount })
	}
	switch {
	case femininePattern.MatchString(text):
		return selectByExpression(items, "feminine")
	case masculinePattern.MatchString(text):
		return selectByExpression(items, "masculine")
	default:
		return orderByExpression(items)
	}
}

// selectByExpression returns the items of expression, then the neutral ones.
func selectByExpression(items []recommendation.Item, expression recommendation.StyleExpression) []recommendation.Item {
	var matching, neutral []recommendation.Item
	for _, item := range items {
		switch item.Tags.StyleExpression {
		case expression:
			matching = append(matching, item)
		case "neutral":
			neutral = append(neutral, item)
		}
	}
	if len(matching)+len(neutral) == 0 {
		return items
	}
	return append(matching, neutral...)
}

// filterItems returns items unchanged when none of them passes isKept.
func filterItems(items []recommendation.Item, isKept func(recommendation.Tags) bool) []recommendation.Item {
	kept := slices.DeleteFunc(slices.Clone(items), func(item recommendation.Item) bool { return !isKept(item.Tags) })
	if len(kept) == 0 {
		return items
	}
	return kept
}

// orderByExpression moves the best item of each style expression to the front, so that a short
// list has something for everyone.
func orderByExpression(items []recommendation.Item) []recommendation.Item {
	var leading, remaining []recommendation.Item
	isListed := map[recommendation.StyleExpression]bool{}
	for _, item := range items {
		if isListed[item.Tags.StyleExpression] {
			remaining = append(remaining, item)
		} else {
			isListed[item.Tags.StyleExpression] = true
			leading = append(leading, item)
		}
	}
	return append(leading, remaining...)
}
