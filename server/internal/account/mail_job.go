package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"rundum/server/internal/mail"
)

// codeMailArgs holds neither the address nor the digits, because River keeps finished jobs for days.
type codeMailArgs struct {
	CodeID string `json:"codeId"`
}

func (codeMailArgs) Kind() string { return "send_code_mail" }

// InsertOpts allows the attempts that River's backoff fits into codeLifetime.
func (codeMailArgs) InsertOpts() river.InsertOpts { return river.InsertOpts{MaxAttempts: 5} }

// sendCodeMail sends nothing for a code that has expired, or has been replaced or deleted.
func (s *Service) sendCodeMail(ctx context.Context, job *river.Job[codeMailArgs]) error {
	parameters := mail.Parameters{Code: s.deriveDigits(job.Args.CodeID), LifetimeMinutes: int(codeLifetime.Minutes())}
	var purpose Purpose
	var hasAccount bool
	err := s.Pool.QueryRow(ctx, `
		SELECT email, language, purpose, EXISTS (SELECT FROM users WHERE users.email = code.email)
		FROM verification_codes AS code WHERE id = $1 AND expires_at > $2`,
		job.Args.CodeID, s.Now()).Scan(&parameters.To, &parameters.Language, &purpose, &hasAccount)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("read code: %w", err)
	}
	message, err := mail.ComposeMessage(selectTemplate(purpose, hasAccount), parameters)
	if err != nil {
		return err
	}
	return s.Mailer.Send(ctx, message)
}

func selectTemplate(purpose Purpose, hasAccount bool) mail.Template {
	switch {
	case purpose == PurposeSignUp && hasAccount:
		return mail.AccountExists
	case purpose == PurposeSignUp:
		return mail.SignUpCode
	case hasAccount:
		return mail.PasswordResetCode
	default:
		return mail.AccountMissing
	}
}
