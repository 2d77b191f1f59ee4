package account

import "strings"

// Email is an email address in lower case, without surrounding spaces.
type Email string

// NormalizeEmail returns the canonical form of address.
func NormalizeEmail(address string) Email {
	return Email(strings.ToLower(strings.TrimSpace(address)))
}

// UnmarshalText normalises the address, so that every decoded request holds the canonical form.
func (e *Email) UnmarshalText(text []byte) error {
	*e = NormalizeEmail(string(text))
	return nil
}

// Purpose is the operation that a code permits.
type Purpose string

// The purposes of a code.
const (
	PurposeSignUp        Purpose = "sign-up"
	PurposePasswordReset Purpose = "password-reset"
)

// CodeRequest asks for a mailed code.
type CodeRequest struct {
	Email    Email   `json:"email"    validate:"required,max=254,email"`
	Purpose  Purpose `json:"purpose"  validate:"required,oneof=sign-up password-reset"`
	Language string  `json:"language" validate:"required,oneof=de en"`
}

// NewPasswordRequest sets the password of a new or an existing account.
type NewPasswordRequest struct {
	Email    Email  `json:"email"    validate:"required,max=254,email"`
	Code     string `json:"code"     validate:"required,len=6,number"`
	Password string `json:"password" validate:"required,min=8,max=128"`
}

// SignInRequest holds the credentials of an existing account.
type SignInRequest struct {
	Email    Email  `json:"email"    validate:"required,max=254,email"`
	Password string `json:"password" validate:"required,max=128"`
}
