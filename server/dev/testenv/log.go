package testenv

import (
	"bytes"
	"log/slog"
	"sync"
)

// Log records what a logger writes.
type Log struct {
	mu     sync.Mutex
	buffer bytes.Buffer
}

// NewLogger returns a logger that writes to l.
func (l *Log) NewLogger() *slog.Logger {
	return slog.New(slog.NewJSONHandler(l, &slog.HandlerOptions{Level: slog.LevelDebug}))
}

func (l *Log) Write(data []byte) (int, error) {
	l.mu.Lock()
	defer l.mu.Unlock()
	return l.buffer.Write(data)
}

func (l *Log) String() string {
	l.mu.Lock()
	defer l.mu.Unlock()
	return l.buffer.String()
}
