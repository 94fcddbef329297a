package testutil

// OptInToBenefits stores the user's consent to advertising.
func (c *Client) OptInToBenefits() {
	c.server.ExecuteSQL(`INSERT INTO notification_settings (user_id, enabled_categories, updated_at) VALUES ($1, '{benefits}', $2)`,
		c.UserID, c.server.Clock.Now())
}
