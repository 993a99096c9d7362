package httpapi

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"siteslip/server/api"
	"siteslip/server/internal/account"
	"siteslip/server/internal/event"
	"siteslip/server/internal/ratelimit"
)

const (
	socketWriteTimeout  = 10 * time.Second
	sessionCheckTimeout = 5 * time.Second
	// maxMissedPingCount is the number of ping intervals without a pong that ends a connection.
	maxMissedPingCount = 3
	// maxClientMessageSize is small because clients have nothing to send.
	maxClientMessageSize = 256
)

// StreamEvents implements api.ServerInterface.
func (h *Handlers) StreamEvents(c *gin.Context) {
	session := getSession(c)
	// Subscribing before the handshake completes means that a client which catches up once the
	// socket is open misses nothing.
	subscription, err := h.Hub.Subscribe(session.AccountID, session.ID)
	if err != nil {
		abortWithError(c, &ratelimit.ExceededError{RetryAfter: maxMissedPingCount * h.PingInterval})
		return
	}
	defer h.Hub.Unsubscribe(subscription)

	upgrader := websocket.Upgrader{
		Error: func(_ http.ResponseWriter, _ *http.Request, _ int, reason error) {
			abortWithInvalidRequest(c, reason.Error())
		},
	}
	c.Status(http.StatusSwitchingProtocols) // For the request log; Upgrade writes the reply itself.
	conn, err := upgrader.Upgrade(c.Writer, c.Request, c.Writer.Header())
	if err != nil {
		return
	}
	defer conn.Close()

	// The connection outlives the request timeout, and ends when reading fails.
	ctx, cancel := context.WithCancel(context.WithoutCancel(c.Request.Context()))
	defer cancel()
	go func() {
		defer cancel()
		discardMessages(conn, maxMissedPingCount*h.PingInterval)
	}()
	closeCode := h.writeEvents(ctx, conn, session, subscription)
	_ = conn.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(socketWriteTimeout))
}

// writeEvents is the connection's only writer. It returns the close code to send.
func (h *Handlers) writeEvents(ctx context.Context, conn *websocket.Conn, session account.Session, subscription *event.Subscription) int {
	ticker := time.NewTicker(h.PingInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return websocket.CloseGoingAway
		case next, isOpen := <-subscription.Events():
			if !isOpen || writeEvent(conn, next) != nil {
				return websocket.CloseGoingAway
			}
			if next.Type == event.SessionRevoked || next.Type == event.AccountDeleted {
				return websocket.CloseNormalClosure
			}
		case <-ticker.C:
			// This check ends a revoked session's connection even if its event was lost.
			if eventType, hasEnded := h.detectSessionEnd(ctx, session); hasEnded {
				_ = writeEvent(conn, event.Event{Type: eventType})
				return websocket.CloseNormalClosure
			}
			if conn.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout)) != nil {
				return websocket.CloseGoingAway
			}
		}
	}
}

// detectSessionEnd ignores a database failure, since the next tick checks again.
func (h *Handlers) detectSessionEnd(ctx context.Context, session account.Session) (event.Type, bool) {
	ctx, cancel := context.WithTimeout(ctx, sessionCheckTimeout)
	defer cancel()
	switch err := h.Accounts.CheckSession(ctx, session); {
	case errors.Is(err, account.ErrDeleted):
		return event.AccountDeleted, true
	case errors.Is(err, account.ErrUnauthorized):
		return event.SessionRevoked, true
	default:
		return "", false
	}
}

func writeEvent(conn *websocket.Conn, source event.Event) error {
	message := api.Event{Type: api.EventType(source.Type)}
	if source.AssetKind != "" {
		message.Kind = new(api.AssetKind(source.AssetKind))
	}
	if source.ETag != "" {
		message.Etag = &source.ETag
	}
	if err := conn.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return conn.WriteJSON(message)
}

// discardMessages reads until the connection fails, because pongs are handled only while reading.
func discardMessages(conn *websocket.Conn, pongTimeout time.Duration) {
	extendDeadline := func(string) error { return conn.SetReadDeadline(time.Now().Add(pongTimeout)) }
	conn.SetReadLimit(maxClientMessageSize)
	conn.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = conn.ReadMessage()
	}
}
