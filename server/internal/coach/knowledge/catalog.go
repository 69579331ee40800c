package knowledge

import (
	"strings"

	"ovalo.app/server/internal/recommendation"
)

// upkeepHeading is the catalog's heading for the section that gets an answer of its own.
const upkeepHeading = "Upkeep"

// buildCatalogSubject derives answers from item, so that the coach and the matches always agree.
func buildCatalogSubject(item recommendation.Item) *Subject {
	names := append([]string{item.Title}, item.Aliases...)
	overview := &Answer{
		Question:  item.Title + ": is it for me?",
		Phrasings: combinePhrasings(names, "", "suit face shape", "ask for", "style"),
		StyleID:   item.ID,
	}
	if item.Category == recommendation.Hair {
		overview.Phrasings += ";" + combinePhrasings(names[:1], "ask barber for")
	}
	if item.Category == recommendation.Guide {
		overview.Question = "How do I " + strings.ToLower(item.Title) + "?"
		overview.Question = strings.NewReplacer(" your ", " my ", " you ", " I ").Replace(overview.Question)
	}
	subject := &Subject{Answers: []*Answer{overview}, isFromCatalog: true}
	var paragraphs []string
	for _, section := range item.Detail {
		paragraph := section.Heading + ": " + strings.Join(section.Paragraphs, " ")
		if section.Heading != upkeepHeading {
			paragraphs = append(paragraphs, paragraph)
			continue
		}
		subject.Answers = append(subject.Answers, &Answer{
			Question:  item.Title + ": what is the upkeep?",
			Phrasings: combinePhrasings(names, "upkeep", "how often trim"),
			Text:      item.Title + ", " + strings.ToLower(paragraph[:1]) + paragraph[1:],
		})
	}
	overview.Text = strings.Join(paragraphs, "\n\n")
	return subject
}

func combinePhrasings(names []string, intents ...string) string {
	var phrasings []string
	for _, name := range names {
		for _, intent := range intents {
			phrasings = append(phrasings, name+" "+intent)
		}
	}
	return strings.Join(phrasings, ";")
}
