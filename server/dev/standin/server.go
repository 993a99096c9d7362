package standin

import (
	"context"
	"io"
	"log/slog"
	"net"
	"sync"

	"golang.org/x/crypto/bcrypt"

	"siteslip/server/internal/account"
	"siteslip/server/internal/app"
	"siteslip/server/internal/event"
	"siteslip/server/internal/repository"
)

const (
	// tokenSecret is constant so that sessions survive a restart. It protects nothing, because
	// the outbox shows anyone the code of any address, and it is too short for production.
	tokenSecret = "siteslip-development"
	// codesPerIPPerHour lets browser tests sign in without limit from loopback.
	codesPerIPPerHour = 1_000_000
)

// Server is the API with a stand-in for everything except PostgreSQL.
type Server struct {
	App    *app.App
	Outbox *Outbox

	queue  *Queue
	logger *slog.Logger
}

// NewServer returns a server that keeps objects in objectDirectory and prints codes to console.
func NewServer(repo *repository.Repository, objectDirectory string, console io.Writer, logger *slog.Logger) (*Server, error) {
	outbox, queue, hub := NewOutbox(console), NewQueue(), event.NewHub()
	application, err := app.New(app.Config{
		Account:      account.Config{TokenSecret: []byte(tokenSecret), BcryptCost: bcrypt.DefaultCost, CodesPerIPPerHour: codesPerIPPerHour},
		PingInterval: app.DefaultPingInterval,
	}, app.Adapters{
		Repository: repo,
		Mailer:     outbox,
		Objects:    DiskStore{Directory: objectDirectory},
		Verifiers:  NewVerifiers(),
		Purges:     queue,
		Events:     hub,
		Hub:        hub,
		Logger:     logger,
	})
	if err != nil {
		return nil, err
	}
	return &Server{App: application, Outbox: outbox, queue: queue, logger: logger}, nil
}

// Run serves requests and performs the background jobs until ctx ends.
func (s *Server) Run(ctx context.Context, listener net.Listener) error {
	var background sync.WaitGroup
	defer background.Wait()
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	background.Go(func() { s.queue.Run(ctx, s.App, s.logger) })
	return s.App.Serve(ctx, listener)
}
