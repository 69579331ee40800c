package coach

import (
	"fmt"
	"strings"

	"ovalo.app/server/internal/coach/knowledge"
	"ovalo.app/server/internal/face"
	"ovalo.app/server/internal/recommendation"
)

const (
	listedStyleCount = 3
	shapePrompt      = "Scan your face or tell me your shape, and I'll tailor this to you."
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
		items = selectHairstyles(items, conversation)
	}
	lines := []string{fmt.Sprintf("Good options for %s faces:", shape)}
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
