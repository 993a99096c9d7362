// Package standin replaces SMTP, S3, Redis and the stores in development, tests and benchmarks.
package standin

import (
	"context"
	"fmt"
	"io"
	"sync"
)

// Mail is a sign-in code as it would have been mailed.
type Mail struct {
	Email string `json:"email"`
	Code  string `json:"code"`
}

// Outbox keeps the latest sign-in code of each address instead of mailing it.
type Outbox struct {
	console io.Writer

	mu          sync.Mutex
	latestEmail string
	mailByEmail map[string]Mail
}

// NewOutbox returns an empty outbox that also prints each code to console.
func NewOutbox(console io.Writer) *Outbox {
	return &Outbox{console: console, mailByEmail: map[string]Mail{}}
}

// SendSignInCode implements account.Mailer.
func (o *Outbox) SendSignInCode(_ context.Context, email, code, _ string) error {
	o.mu.Lock()
	defer o.mu.Unlock()
	o.latestEmail = email
	o.mailByEmail[email] = Mail{Email: email, Code: code}
	_, _ = fmt.Fprintf(o.console, "Sign-in code for %s: %s\n", email, code)
	return nil
}

// FindLatest returns the latest mail to email, or to any address if email is empty.
func (o *Outbox) FindLatest(email string) (Mail, bool) {
	o.mu.Lock()
	defer o.mu.Unlock()
	if email == "" {
		email = o.latestEmail
	}
	mail, isFound := o.mailByEmail[email]
	return mail, isFound
}
