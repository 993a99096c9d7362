package account

import (
	"net/mail"
	"strings"
	"unicode"
)

const maxEmailLength = 254

// NormalizeEmail returns the one spelling under which an address is stored, limited and mailed.
// Only bare ASCII addresses pass, since other forms give one mailbox several spellings.
func NormalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	if len(email) > maxEmailLength || strings.ContainsFunc(email, isNonASCII) {
		return "", ErrInvalidEmail
	}
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email {
		return "", ErrInvalidEmail
	}
	_, domain, _ := strings.Cut(email, "@")
	if !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") {
		return "", ErrInvalidEmail
	}
	return email, nil
}

func isNonASCII(r rune) bool {
	return r > unicode.MaxASCII
}
