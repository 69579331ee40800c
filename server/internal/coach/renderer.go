package coach

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"ovalo.app/server/internal/coach/knowledge"
	"ovalo.app/server/internal/face"
	"ovalo.app/server/internal/recommendation"
)

const (
	// listedStyleCount equals the number of matches that a free user sees in each section.
	listedStyleCount = 3
	shapePrompt      = "Scan your face or tell me your shape, and I'll tailor this to you."
)

// The words by which a message narrows a list of hairstyles. The coach never infers these from a scan.
var (
	masculinePattern = regexp.MustCompile(`\b(barber|barbers|barbershop|guy|guys|man|men|mens|male|boy|dude|masculine|masc|\d\d m)\b`)
	femininePattern  = regexp.MustCompile(`\b(woman|women|womens|girl|girls|female|lady|feminine|femme|\d\d f)\b`)
	texturePatterns  = map[recommendation.HairTexture]*regexp.Regexp{
		"straight": regexp.MustCompile(`\bstraight (\S+ )?hair\b|\bhair is (\S+ )?straight\b`),
		"wavy":     regexp.MustCompile(`\b(wavy|2 [abc])\b`),
		"curly":    regexp.MustCompile(`\b(curly|curls|3 [abc])\b`),
		"coily":    regexp.MustCompile(`\b(coily|coils|kinky|afro|natural hair|4 [abc])\b`),
	}
	lengthPatterns = map[recommendation.HairLength]*regexp.Regexp{
		"short":  regexp.MustCompile(`\b(short|shorter)\b`),
		"medium": regexp.MustCompile(`\b(medium|mid length|shoulder length)\b`),
		"long":   regexp.MustCompile(`\blong (hair|haircuts?|hairstyles?|styles?)\b|\bkeep (it long|the length|my length)\b`),
	}
)

// renderer personalizes an answer with the catalog and the user's scan.
type renderer struct {
	catalog *recommendation.Catalog
	items   map[string]recommendation.Item
}

func newRenderer(catalog *recommendation.Catalog) renderer {
	items := map[string]recommendation.Item{}
	for _, item := range catalog.ListItems() {
		items[item.ID] = item
	}
	return renderer{catalog: catalog, items: items}
}

func (r renderer) renderAnswer(answer *knowledge.Answer, conversation conversation) string {
	scanText := describeScan(answer.ScanDetail, conversation.request.ResultSummary)
	shape := conversation.resolveShape()
	switch {
	case !answer.UsesShape():
		return joinParagraphs(scanText, answer.Text)
	case shape == "":
		return joinParagraphs(r.describeSuitedShapes(answer.StyleID), answer.Text, shapePrompt)
	case answer.Matches != "":
		return joinParagraphs(answer.ShapeNotes[shape], r.listMatches(answer.Matches, shape, conversation), answer.Text)
	case answer.StylesToAvoid != "":
		return joinParagraphs(r.listStylesToAvoid(answer.StylesToAvoid, shape), answer.Text)
	default:
		return joinParagraphs(scanText, r.describeStyleFit(answer.StyleID, shape), answer.ShapeNotes[shape], answer.Text)
	}
}

func (r renderer) describeStyleFit(styleID string, shape face.Shape) string {
	item, hasItem := r.items[styleID]
	reason, caution := item.Reasons[shape], item.Cautions[shape]
	switch {
	case !hasItem:
		return ""
	case item.Category == recommendation.Guide:
		return reason
	case reason != "":
		return fmt.Sprintf("%s: a good match for %s faces. %s", item.Title, shape, reason)
	case caution != "":
		return fmt.Sprintf("%s: workable on %s faces, with a tweak. %s", item.Title, shape, caution)
	default:
		return fmt.Sprintf("%s: nothing about %s faces works against it, so go by your taste.", item.Title, shape)
	}
}

func (r renderer) describeSuitedShapes(styleID string) string {
	item := r.items[styleID]
	var names []string
	for _, shape := range face.Shapes() {
		if item.Reasons[shape] != "" {
			names = append(names, string(shape))
		}
	}
	if len(names) == 0 || item.Category == recommendation.Guide {
		return ""
	}
	return fmt.Sprintf("%s: a good match for these face shapes: %s.", item.Title, strings.Join(names, ", "))
}

func (r renderer) listMatches(category recommendation.Category, shape face.Shape, conversation conversation) string {
	items := r.catalog.ListItemsForShape(shape, category)
	if category == recommendation.Hair {
		items = filterHairstyles(items, conversation)
	}
	lines := []string{fmt.Sprintf("Top matches for %s faces:", shape)}
	for _, item := range items[:min(len(items), listedStyleCount)] {
		lines = append(lines, fmt.Sprintf("• %s. %s", item.Title, item.Reasons[shape]))
	}
	return strings.Join(lines, "\n")
}

func (r renderer) listStylesToAvoid(category recommendation.Category, shape face.Shape) string {
	styles := r.catalog.ListStylesToAvoidForShape(shape, category)
	lines := []string{fmt.Sprintf("These take more care on %s faces:", shape)}
	for _, style := range styles[:min(len(styles), listedStyleCount)] {
		lines = append(lines, fmt.Sprintf("• %s. %s", style.Title, style.Reason))
	}
	return strings.Join(lines, "\n")
}

// filterHairstyles applies each preference that the user has stated, unless it would leave nothing.
func filterHairstyles(items []recommendation.Item, conversation conversation) []recommendation.Item {
	text := conversation.current.text
	for _, message := range conversation.antecedents {
		text += " " + message.text
	}
	keepItems := func(pattern *regexp.Regexp, isKept func(recommendation.Tags) bool) {
		if !pattern.MatchString(text) {
			return
		}
		kept := slices.DeleteFunc(slices.Clone(items), func(item recommendation.Item) bool { return !isKept(item.Tags) })
		if len(kept) > 0 {
			items = kept
		}
	}
	keepItems(masculinePattern, func(tags recommendation.Tags) bool { return tags.StyleExpression != "feminine" })
	keepItems(femininePattern, func(tags recommendation.Tags) bool { return tags.StyleExpression != "masculine" })
	for _, texture := range []recommendation.HairTexture{"coily", "curly", "wavy", "straight"} {
		keepItems(texturePatterns[texture], func(tags recommendation.Tags) bool { return slices.Contains(tags.HairTextures, texture) })
	}
	for _, length := range []recommendation.HairLength{"short", "medium", "long"} {
		keepItems(lengthPatterns[length], func(tags recommendation.Tags) bool { return slices.Contains(tags.HairLengths, length) })
	}
	return items
}
