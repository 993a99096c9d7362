package standin

import (
	"context"
	"errors"
	"io"
	"io/fs"
	"net/url"
	"os"
	"path/filepath"
)

// DiskStore keeps each object as one file in an existing directory.
type DiskStore struct {
	Directory string
}

// PutObject implements asset.ObjectStore.
func (s DiskStore) PutObject(_ context.Context, key, _ string, content []byte) error {
	return os.WriteFile(s.getPath(key), content, 0o600)
}

// ReadObject implements asset.ObjectStore.
func (s DiskStore) ReadObject(_ context.Context, key string, destination io.Writer) error {
	file, err := os.Open(s.getPath(key))
	if err != nil {
		return err
	}
	defer file.Close()
	_, err = io.Copy(destination, file)
	return err
}

// DeleteObject implements asset.ObjectStore.
func (s DiskStore) DeleteObject(_ context.Context, key string) error {
	if err := os.Remove(s.getPath(key)); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}

func (s DiskStore) getPath(key string) string {
	return filepath.Join(s.Directory, url.PathEscape(key))
}
