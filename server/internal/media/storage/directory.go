package storage

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"syscall"
)

type directory struct {
	path string
}

func openDirectory(path string) (Backend, error) {
	if err := os.MkdirAll(path, 0o700); err != nil {
		return nil, fmt.Errorf("create the MEDIA_STORAGE_URL directory: %w", err)
	}
	return directory{path: path}, nil
}

func (d directory) PutObject(_ context.Context, key string, content io.Reader) error {
	err := d.writeFile(key, content)
	if errors.Is(err, syscall.ENOSPC) || errors.Is(err, syscall.EDQUOT) {
		return fmt.Errorf("%w: %w", ErrFull, err)
	}
	return err
}

func (d directory) writeFile(key string, content io.Reader) error {
	file, err := os.OpenFile(filepath.Join(d.path, key), os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return err
	}
	if _, err := io.Copy(file, content); err != nil {
		return errors.Join(err, file.Close())
	}
	if err := syncAndClose(file); err != nil {
		return err
	}
	// The file's name survives a power loss only after its directory is synced.
	parent, err := os.Open(d.path)
	if err != nil {
		return err
	}
	return syncAndClose(parent)
}

func syncAndClose(file *os.File) error {
	return errors.Join(file.Sync(), file.Close())
}

type fileObject struct {
	*os.File
	sizeBytes int64
}

func (f fileObject) Size() int64 { return f.sizeBytes }

func (d directory) OpenObject(_ context.Context, key string) (Object, error) {
	file, err := os.Open(filepath.Join(d.path, key))
	if err != nil {
		return nil, err
	}
	info, err := file.Stat()
	if err != nil {
		return nil, errors.Join(err, file.Close())
	}
	return fileObject{File: file, sizeBytes: info.Size()}, nil
}

func (d directory) DeleteObject(_ context.Context, key string) error {
	if err := os.Remove(filepath.Join(d.path, key)); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}
