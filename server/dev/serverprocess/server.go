package serverprocess

import (
	"bufio"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"os"
	"os/exec"
)

// AnyAddress makes the server listen on a free loopback port.
const AnyAddress = "127.0.0.1:0"

// Server is a running `rundum serve`.
type Server struct {
	Address string
	Command *exec.Cmd
}

// StartServer returns once the server listens. Its warnings and errors are copied to standard error.
func (b Binary) StartServer(ctx context.Context, listenAddress string) (*Server, error) {
	command := b.NewCommand(ctx, "serve")
	command.Env = append(command.Env, "LISTEN_ADDRESS="+listenAddress)
	logReader, err := command.StderrPipe()
	if err != nil {
		return nil, err
	}
	if err := command.Start(); err != nil {
		return nil, err
	}
	addresses := make(chan string, 1)
	go scanLog(logReader, addresses)
	address, ok := <-addresses
	if !ok {
		return nil, fmt.Errorf("rundum serve ended before it listened: %w", command.Wait())
	}
	return &Server{Address: address, Command: command}, nil
}

// Stop sends signal and waits for the process. The error is nil only if it exits with status 0.
func (s *Server) Stop(signal os.Signal) error {
	if err := s.Command.Process.Signal(signal); err != nil {
		return err
	}
	return s.Command.Wait()
}

// Kill ends the process without letting it finish anything.
func (s *Server) Kill() {
	_ = s.Stop(os.Kill) // A killed process always reports an error.
}

func scanLog(logReader io.Reader, addresses chan<- string) {
	defer close(addresses)
	lines := bufio.NewScanner(logReader)
	for lines.Scan() {
		var record struct{ Level, Msg, Address string }
		if err := json.Unmarshal(lines.Bytes(), &record); err != nil || record.Level != "INFO" {
			fmt.Fprintln(os.Stderr, lines.Text())
		}
		if record.Msg == "listening" {
			addresses <- record.Address
		}
	}
}
