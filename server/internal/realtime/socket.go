package realtime

import (
	"encoding/json"
	"sync"
	"time"

	"github.com/gorilla/websocket"
)

const (
	maxQueuedMessages = 1024
	writeTimeout      = 10 * time.Second
)

// socket is the sending side of a connection. Its writer goroutine and its queue exist only while
// there is something to send, which keeps an idle socket small.
type socket struct {
	connection *websocket.Conn

	mutex     sync.Mutex
	queue     [][]byte
	isWriting bool
	isClosing bool
}

// send queues message without blocking. A full queue means a slow consumer, which is disconnected.
func (s *socket) send(message []byte) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.isClosing {
		return
	}
	if len(s.queue) >= maxQueuedMessages {
		s.isClosing, s.queue = true, nil
		go s.closeConnection()
		return
	}
	s.queue = append(s.queue, message)
	s.startWriter()
}

// closeAfterFlush closes the connection once the queued messages are written. It does not block.
func (s *socket) closeAfterFlush() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.isClosing = true
	s.startWriter()
}

// closeConnection interrupts the reader and the writer. The reader then removes the socket from the hub.
func (s *socket) closeConnection() {
	_ = s.connection.Close() // It fails only if the connection is already closed.
}

// startWriter requires s.mutex.
func (s *socket) startWriter() {
	if !s.isWriting {
		s.isWriting = true
		go s.writeQueuedMessages()
	}
}

func (s *socket) writeQueuedMessages() {
	for {
		messages, isClosing := s.takeQueue()
		if len(messages) == 0 && !isClosing {
			return
		}
		if err := s.writeBatch(messages, isClosing); err != nil || isClosing {
			s.closeConnection()
			return
		}
	}
}

// takeQueue empties the queue. If there is nothing to do, it records that the writer has stopped.
func (s *socket) takeQueue() (messages [][]byte, isClosing bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	messages, s.queue = s.queue, nil
	s.isWriting = len(messages) > 0 || s.isClosing
	return messages, s.isClosing
}

func (s *socket) writeBatch(messages [][]byte, isLast bool) error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	for _, message := range messages {
		if err := s.connection.WriteMessage(websocket.TextMessage, message); err != nil {
			return err
		}
	}
	if isLast {
		return s.connection.WriteMessage(websocket.CloseMessage, websocket.FormatCloseMessage(websocket.CloseGoingAway, ""))
	}
	return nil
}

// encodeJSON encodes a struct of strings and ids, which cannot fail.
func encodeJSON(value any) []byte {
	encoded, err := json.Marshal(value)
	if err != nil {
		panic(err)
	}
	return encoded
}
