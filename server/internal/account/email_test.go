package account_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siteslip/server/internal/account"
)

func TestNormalizeEmailTrimsAndLowersCase(t *testing.T) {
	for input, expected := range map[string]string{
		"\tOwner@Example.COM\n":       "owner@example.com",
		"\u3000owner@example.com":     "owner@example.com",
		"first.last+jobs@example.com": "first.last+jobs@example.com",
		"owner's@mail.example.com":    "owner's@mail.example.com",
	} {
		email, err := account.NormalizeEmail(input)

		require.NoError(t, err, input)
		assert.Equal(t, expected, email)
	}
}

func TestNormalizeEmailRefusesAnythingButOneBareAddress(t *testing.T) {
	for _, input := range []string{
		"",
		"owner",
		"owner@localhost",
		"owner@example.com.",
		"owner@[192.0.2.1]",
		"Owner <owner@example.com>",
		"owner@example.com (Owner)",
		`"owner"@example.com`,
		"owner@example.com, other@example.com",
		"owner@example.com\r\nBcc: other@example.com",
		"owner@ｅxample.com",
		strings.Repeat("a", 250) + "@example.com",
	} {
		_, err := account.NormalizeEmail(input)

		assert.ErrorIs(t, err, account.ErrInvalidEmail, input)
	}
}
