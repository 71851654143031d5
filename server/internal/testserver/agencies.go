package testserver

import "safarsouq/server/api"

// DecisionReason is the reason that SendDecision gives.
const DecisionReason = "Licence has expired"

// PDFContent is detected as application/pdf.
var PDFContent = []byte("%PDF-1.7\n1 0 obj\n<<>>\nendobj\n%%EOF\n")

// PrepareAgencyInput uploads a licence as the client, and returns a registration that refers to it.
func (c *Client) PrepareAgencyInput(overrides ...func(*api.AgencyInput)) api.AgencyInput {
	c.t.Helper()
	return applyOverrides(api.AgencyInput{
		LegalName:     "Falcon Wing Travel",
		LicenceNumber: "DTCM-448812",
		Authority:     "Dubai Tourism",
		LicenceFileID: Decode[api.LicenceFile](c.Upload("/licence-files", "licence.pdf", PDFContent)).ID,
	}, overrides)
}

// RegisterAgency returns the agent of a pending agency that went through the API, so its licence is on disk.
func (s *Server) RegisterAgency(overrides ...func(*api.AgencyInput)) *Client {
	s.t.Helper()
	agent := s.CreateUser(api.RoleAgent)
	Decode[api.Agency](agent.Post("/agencies", agent.PrepareAgencyInput(overrides...)))
	return s.SignIn(agent.User.Email)
}

// GetAgencyPath returns /agencies/<id> for the client's own agency.
func (c *Client) GetAgencyPath() string {
	return "/agencies/" + c.User.AgencyID.String()
}

// SendDecision asks, with a reason, for the agency of agent to have status.
func (c *Client) SendDecision(agent *Client, status api.AgencyStatus) *Response {
	c.t.Helper()
	return c.Patch(agent.GetAgencyPath()+"/status", api.AgencyStatusInput{Status: status, Reason: new(DecisionReason)})
}

// ApplyDecisions moves the agency of agent through statuses as a new reviewer, and requires success.
func (s *Server) ApplyDecisions(agent *Client, statuses ...api.AgencyStatus) {
	s.t.Helper()
	reviewer := s.CreateReviewer()
	for _, status := range statuses {
		Decode[api.Agency](reviewer.SendDecision(agent, status))
	}
}
