package httpapi

import (
	"context"
	"errors"

	"ovalo.app/server/internal/coach"
	"ovalo.app/server/internal/face"
	"ovalo.app/server/internal/quota"
)

// AskCoach answers distress or a medical emergency without consulting any limit or the database.
func (h *handlers) AskCoach(ctx context.Context, request AskCoachRequestObject) (AskCoachResponseObject, error) {
	c, ctx := unwrapContext(ctx)
	if request.Body.InstallID != request.Params.XInstallID {
		return nil, &requestError{errors.New("installId must equal the X-Install-Id header")}
	}
	reply, err := h.Coach.Reply(ctx, fromCoachRequest(*request.Body))
	if err != nil {
		return nil, err
	}
	if !reply.IsUrgent {
		if err := h.ipLimiter.countRequest(c); err != nil {
			return nil, err
		}
		client := newQuotaClient(request.Params.XInstallID, request.Params.XUtcOffsetMinutes)
		err := h.Quota.RunCounted(ctx, client, quota.CoachReply, func() error {
			reply = h.Coach.PhraseReply(ctx, request.Body.Message, reply)
			return nil
		})
		if err != nil {
			return nil, err
		}
	}

	if reply.PhrasingError != nil {
		h.Logger.WarnContext(ctx, "coach model failed; sent the built-in reply", "error", reply.PhrasingError)
	}
	h.Metrics.CountCoachReply(string(reply.Kind))
	return AskCoach200JSONResponse{
		Reply:             reply.Text,
		ReplyKind:         ReplyKind(reply.Kind),
		FollowUpQuestions: reply.FollowUpQuestions,
	}, nil
}

func fromCoachRequest(body CoachRequest) coach.Request {
	request := coach.Request{Message: body.Message, History: mapSlice(body.History, fromCoachHistoryItem)}
	if body.Topic != nil {
		request.Topic = coach.Topic(*body.Topic)
	}
	if body.ResultSummary != nil {
		request.ResultSummary = fromResultSummary(*body.ResultSummary)
	}
	return request
}

func fromCoachHistoryItem(item CoachHistoryItem) coach.HistoryItem {
	return coach.HistoryItem{Role: coach.Role(item.Role), Text: item.Text}
}

func fromResultSummary(summary ResultSummary) *coach.ResultSummary {
	return &coach.ResultSummary{
		FaceShape:   face.Shape(summary.FaceShape),
		SecondShape: face.Shape(summary.SecondShape),
		Confidence:  summary.Confidence,
		Scores: coach.VisibleScores{
			Overall:     summary.Scores.Overall,
			Potential:   summary.Scores.Potential,
			Symmetry:    summary.Scores.Symmetry,
			SkinQuality: summary.Scores.SkinQuality,
			Jawline:     summary.Scores.Jawline,
			Cheekbones:  summary.Scores.Cheekbones,
		},
	}
}
