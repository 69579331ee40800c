package analysis

// Unexported functions that the external tests call.
var (
	CheckQuality   = checkQuality
	ExplainProfile = explainProfile
)
