package ratelimit

import "time"

// Rule names one counter per subject. A subject is a client address or an email address.
type Rule string

// The rules that the server enforces.
const (
	CodeRequestsPerClient     Rule = "code requests per client"
	CredentialChecksPerClient Rule = "credential checks per client"
	FoodLookupsPerClient      Rule = "food lookups per client"
	CodeRequestsPerEmail      Rule = "code requests per email address"
	CodeChecksPerEmail        Rule = "code checks per email address"
	SignInsPerEmail           Rule = "failed sign-ins per email address"
)

// Limit allows RequestCount requests in a Window that begins with the first of them.
type Limit struct {
	RequestCount int64
	Window       time.Duration
}

// Limits holds the Limit of every Rule.
type Limits map[Rule]Limit

// NewDefaultLimits returns the production limits.
func NewDefaultLimits() Limits {
	return Limits{
		CodeRequestsPerClient:     {RequestCount: 20, Window: time.Hour},
		CredentialChecksPerClient: {RequestCount: 50, Window: 15 * time.Minute},
		FoodLookupsPerClient:      {RequestCount: 600, Window: time.Minute},
		CodeRequestsPerEmail:      {RequestCount: 5, Window: time.Hour},
		CodeChecksPerEmail:        {RequestCount: 20, Window: 24 * time.Hour},
		SignInsPerEmail:           {RequestCount: 10, Window: 15 * time.Minute},
	}
}
