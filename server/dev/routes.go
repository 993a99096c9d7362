package main

import (
	"encoding/json"
	"net/http"
	"net/netip"
	"net/url"
	"strings"

	"github.com/gorilla/websocket"
	"github.com/rs/cors"

	"siteslip/server/dev/standin"
)

const bearerSubprotocol = "bearer"

// addDevRoutes adds the outbox, and what the browser preview needs, around the API.
func addDevRoutes(api http.Handler, outbox *standin.Outbox) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", api)
	mux.Handle("GET /events", adaptBrowserWebSocket(api))
	mux.Handle("GET /dev/outbox/latest", serveLatestMail(outbox))
	return cors.New(cors.Options{
		AllowOriginFunc: isLoopbackOrigin,
		AllowedMethods:  []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodDelete},
		AllowedHeaders:  []string{"*"},
		ExposedHeaders:  []string{"ETag", "Retry-After"},
	}).Handler(mux)
}

func serveLatestMail(outbox *standin.Outbox) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Cache-Control", "no-store")
		mail, isFound := outbox.FindLatest(strings.ToLower(strings.TrimSpace(r.URL.Query().Get("email"))))
		if !isFound {
			http.Error(w, "the outbox has no matching mail", http.StatusNotFound)
			return
		}
		w.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(w).Encode(mail)
	}
}

// adaptBrowserWebSocket makes a browser's handshake look like a phone's. A browser cannot set
// headers, so it offers the subprotocols ["bearer", token], and its origin is on another port.
func adaptBrowserWebSocket(next http.Handler) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		r = r.Clone(r.Context())
		if protocols := websocket.Subprotocols(r); len(protocols) == 2 && protocols[0] == bearerSubprotocol {
			r.Header.Set("Authorization", "Bearer "+protocols[1])
			w.Header().Set("Sec-WebSocket-Protocol", bearerSubprotocol)
		}
		if isLoopbackOrigin(r.Header.Get("Origin")) {
			r.Header.Del("Origin")
		}
		next.ServeHTTP(w, r)
	}
}

func isLoopbackOrigin(origin string) bool {
	originURL, err := url.Parse(origin)
	if err != nil {
		return false
	}
	address, err := netip.ParseAddr(originURL.Hostname())
	return originURL.Hostname() == "localhost" || (err == nil && address.IsLoopback())
}
