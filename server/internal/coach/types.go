package coach

import (
	"context"

	"ovalo.app/server/internal/face"
)

// MaxReplyLength is the maximum length of Reply.Text in Unicode code points.
const MaxReplyLength = 1000

// Topic is the chip that the user selected. The empty value means none.
type Topic string

// The topics. Each value is the API's enum value.
const (
	TopicHair     Topic = "hair"
	TopicSkincare Topic = "skincare"
	TopicJawline  Topic = "jawline"
)

// Role is the author of a history item.
type Role string

// The roles. Each value is the API's enum value.
const (
	RoleUser  Role = "user"
	RoleCoach Role = "coach"
)

// ReplyKind says which case produced a reply.
type ReplyKind string

// The reply kinds. Each value is the API's enum value.
const (
	KindAnswer   ReplyKind = "answer"
	KindNoAnswer ReplyKind = "no_answer"
	KindMedical  ReplyKind = "medical"
	KindUnsafe   ReplyKind = "unsafe"
	KindDistress ReplyKind = "distress"
)

// HistoryItem is one earlier message.
type HistoryItem struct {
	Role Role
	Text string
}

// VisibleScores holds the scores that the user may see. A locked score is nil.
type VisibleScores struct {
	Overall     *int
	Potential   *int
	Symmetry    *int
	SkinQuality *int
	Jawline     *int
	Cheekbones  *int
}

// ResultSummary is the user's latest scan.
type ResultSummary struct {
	FaceShape   face.Shape
	SecondShape face.Shape
	Confidence  float64
	Scores      VisibleScores
}

// Request is one message with its context. The caller bounds the lengths of Message and History.
type Request struct {
	Topic   Topic
	Message string
	// ResultSummary is nil before the first scan.
	ResultSummary *ResultSummary
	// History is ordered oldest first.
	History []HistoryItem
}

// Reply is the coach's response to a Request.
type Reply struct {
	Text string
	Kind ReplyKind
	// IsUrgent marks a reply to distress or to a medical emergency, which no usage limit may withhold.
	IsUrgent bool
	// FollowUpQuestions is never nil and has at most three elements.
	FollowUpQuestions []string
	// PhrasingError is set when the Phraser failed and Text is the built-in reply. It holds no
	// message text, so the caller can log it.
	PhrasingError error
}

// Phraser rewords a retrieved answer to fit the question. Its errors must hold no message text.
type Phraser interface {
	PhraseAnswer(ctx context.Context, question, answer string) (string, error)
}
