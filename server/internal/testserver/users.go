package testserver

import (
	"fmt"
	"sync/atomic"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
)

// Password is the password of every user that this package creates.
const Password = "correct horse battery"

var fixtureCount atomic.Int64

// CreateTraveller returns a signed-in traveller who lives in GB.
func (s *Server) CreateTraveller() *Client {
	s.t.Helper()
	return s.CreateUser(api.RoleTraveller)
}

// CreateReviewer returns a signed-in reviewer.
func (s *Server) CreateReviewer() *Client {
	s.t.Helper()
	return s.CreateUser(api.RoleReviewer)
}

// CreateVerifiedAgency returns the signed-in agent of a verified agency.
func (s *Server) CreateVerifiedAgency() *Client {
	s.t.Helper()
	return s.CreateAgency(api.AgencyStatusVerified)
}

// CreateAgency returns the signed-in agent of an agency with status. Its licence has a row but no file on disk.
func (s *Server) CreateAgency(status api.AgencyStatus) *Client {
	s.t.Helper()
	agent := s.insertUser(api.RoleAgent, nil)
	licence := model.StoredFile{ID: model.NewID(), UploaderID: agent.ID, FileName: "licence.pdf", Mime: "application/pdf", Size: 1}
	require.NoError(s.t, s.DB.Create(&licence).Error)

	number := fixtureCount.Add(1)
	agency := model.Agency{
		ID:            model.NewID(),
		LegalName:     fmt.Sprintf("Horizon %05d Travel", number),
		LicenceNumber: fmt.Sprintf("LIC-%05d", number),
		Authority:     "Ministry of Tourism",
		LicenceFileID: &licence.ID,
		Status:        status,
		SubmittedAt:   s.Clock.Now(),
	}
	if status == api.AgencyStatusVerified || status == api.AgencyStatusSuspended {
		agency.VerifiedAt = new(s.Clock.Now())
	}
	require.NoError(s.t, s.DB.Create(&agency).Error)
	require.NoError(s.t, s.DB.Model(&agent).Update("agency_id", agency.ID).Error)
	return s.SignIn(agent.Email)
}

// CreateUser returns a signed-in user with a verified address, a profile and no agency. The
// overrides change the row before it is inserted.
func (s *Server) CreateUser(role api.Role, overrides ...func(*model.User)) *Client {
	s.t.Helper()
	return s.SignIn(s.insertUser(role, overrides).Email)
}

// SignIn starts a new session for a user whose password is Password.
func (s *Server) SignIn(email string) *Client {
	s.t.Helper()
	session, err := s.Auth.SignIn(s.t.Context(), api.SignInInput{Email: email, Password: Password})
	require.NoError(s.t, err)
	return s.NewClient(session)
}

func (s *Server) insertUser(role api.Role, overrides []func(*model.User)) model.User {
	s.t.Helper()
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(Password), bcrypt.MinCost)
	require.NoError(s.t, err)

	number := fixtureCount.Add(1)
	user := model.NewUser(role, fmt.Sprintf("%s%05d@example.com", role, number), api.LocaleEn)
	user.PasswordHash = new(string(passwordHash))
	user.GivenName = fmt.Sprintf("Given%05d", number)
	user.Name = fmt.Sprintf("%s Family%05d", user.GivenName, number)
	user.Country = new("GB")
	user.EmailVerifiedAt = new(s.Clock.Now())
	for _, applyOverride := range overrides {
		applyOverride(&user)
	}
	require.NoError(s.t, s.DB.Create(&user).Error)
	return user
}
