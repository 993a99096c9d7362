package httpapi_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siteslip/server/api"
	"siteslip/server/internal/app"
	"siteslip/server/internal/event"
)

func setPingInterval(interval time.Duration) option {
	return func(config *app.Config, _ *app.Adapters) { config.PingInterval = interval }
}

func dropEvents(_ *app.Config, adapters *app.Adapters) {
	adapters.Events = event.NewHub()
}

func TestAssetChangesReachTheAccountsOtherPhone(t *testing.T) {
	f := newFixture(t)
	firstPhone, socket := f.signIn(ownerEmail), f.signIn(ownerEmail).OpenEvents()

	etag := uploadLogo(firstPhone, firstImage)
	firstPhone.Delete("/assets/logo")

	assert.Equal(t, api.Event{Type: api.EventTypeAssetChanged, Kind: new(api.AssetKindLogo), Etag: &etag}, socket.ReadEvent())
	assert.Equal(t, api.Event{Type: api.EventTypeAssetChanged, Kind: new(api.AssetKindLogo)}, socket.ReadEvent())
}

func TestEntitlementEventIsSentOnlyForAChange(t *testing.T) {
	owner := newFixture(t).signIn(ownerEmail)
	socket := owner.OpenEvents()

	verifyPurchase(owner, "purchase", futureDate)
	verifyPurchase(owner, "purchase", futureDate)
	uploadLogo(owner, firstImage)

	assert.Equal(t, api.EventTypeEntitlementChanged, socket.ReadEvent().Type)
	assert.Equal(t, api.EventTypeAssetChanged, socket.ReadEvent().Type)
}

func TestEventsDoNotReachAnotherAccount(t *testing.T) {
	f := newFixture(t)
	owner, other := f.signIn(ownerEmail), f.signIn(otherEmail)
	socket := other.OpenEvents()

	uploadLogo(owner, firstImage)
	ownETag := uploadLogo(other, secondImage)

	assert.Equal(t, &ownETag, socket.ReadEvent().Etag)
}

func TestSignOutClosesOnlyThatSessionsSocket(t *testing.T) {
	f := newFixture(t)
	firstPhone, secondPhone := f.signIn(ownerEmail), f.signIn(ownerEmail)
	firstSocket, secondSocket := firstPhone.OpenEvents(), secondPhone.OpenEvents()

	firstPhone.Delete("/auth/session")
	uploadLogo(secondPhone, firstImage)

	assert.Equal(t, api.EventTypeSessionRevoked, firstSocket.ReadEvent().Type)
	firstSocket.RequireClose(websocket.CloseNormalClosure)
	assert.Equal(t, api.EventTypeAssetChanged, secondSocket.ReadEvent().Type)
}

func TestAccountDeletionClosesTheOtherPhonesSocket(t *testing.T) {
	f := newFixture(t)
	firstPhone, socket := f.signIn(ownerEmail), f.signIn(ownerEmail).OpenEvents()

	firstPhone.Delete("/account")

	assert.Equal(t, api.EventTypeAccountDeleted, socket.ReadEvent().Type)
	socket.RequireClose(websocket.CloseNormalClosure)
}

func TestSessionCheckClosesASocketWhoseEventWasLost(t *testing.T) {
	f := newFixture(t, dropEvents, setPingInterval(time.Second))
	owner, other := f.signIn(ownerEmail), f.signIn(otherEmail)
	ownerSocket, otherSocket := owner.OpenEvents(), other.OpenEvents()

	owner.Delete("/account")
	other.Delete("/auth/session")

	assert.Equal(t, api.EventTypeAccountDeleted, ownerSocket.ReadEvent().Type)
	assert.Equal(t, api.EventTypeSessionRevoked, otherSocket.ReadEvent().Type)
}

func TestSocketThatAnswersPingsStaysOpen(t *testing.T) {
	socket := newFixture(t, setPingInterval(time.Second)).signIn(ownerEmail).OpenEvents()
	// Without pongs, the server closes the socket after three intervals.
	errFourthPing := errors.New("fourth ping received")
	sendPong, pingCount := socket.Conn.PingHandler(), 0
	socket.Conn.SetPingHandler(func(data string) error {
		if pingCount++; pingCount == 4 {
			return errFourthPing
		}
		return sendPong(data)
	})

	_, _, err := socket.Conn.ReadMessage()

	assert.ErrorIs(t, err, errFourthPing)
}

func TestSocketThatIgnoresPingsIsClosed(t *testing.T) {
	socket := newFixture(t, setPingInterval(20*time.Millisecond)).signIn(ownerEmail).OpenEvents()

	socket.Conn.SetPingHandler(func(string) error { return nil })

	socket.RequireClose(websocket.CloseGoingAway)
}

func TestOversizedClientMessageClosesTheSocket(t *testing.T) {
	socket := newFixture(t).signIn(ownerEmail).OpenEvents()

	require.NoError(t, socket.Conn.WriteMessage(websocket.BinaryMessage, make([]byte, 1024)))

	socket.RequireClose(websocket.CloseMessageTooBig)
}

func TestSocketsPerAccountAreLimited(t *testing.T) {
	owner := newFixture(t).signIn(ownerEmail)
	for range event.MaxSubscriptionsPerAccount {
		owner.OpenEvents()
	}

	_, response := owner.DialEvents()

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestHandshakeFromAnotherOriginIsRefused(t *testing.T) {
	_, response := newFixture(t).signIn(ownerEmail).WithHeader("Origin", "http://localhost:8081").DialEvents()

	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestTokenAsASubprotocolIsIgnored(t *testing.T) {
	f := newFixture(t)

	_, response := f.anonymous.WithHeader("Sec-WebSocket-Protocol", "bearer, "+f.createSession(ownerEmail).Token).DialEvents()

	response.RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestEventsRequestWithoutAnUpgradeIsRefused(t *testing.T) {
	newFixture(t).signIn(ownerEmail).Get("/events").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}
