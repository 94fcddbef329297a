package testutil

// ListNotificationLinks returns the link of each notification in the user's inbox, oldest first.
func (c *Client) ListNotificationLinks() []string {
	return QueryValue[[]string](c.server, `
		SELECT coalesce(array_agg(link ORDER BY item.delivered_at), '{}')
		FROM inbox_items item JOIN notifications ON id = notification_id WHERE user_id = $1`, c.UserID)
}

// RegisterPushToken registers a Korean phone for the user and returns its token.
func (c *Client) RegisterPushToken() string {
	token := "token-" + c.LoginSessionID.String()
	c.Put("/me/push-token", map[string]string{"token": token, "platform": "android", "language": "ko"}).RequireSuccess()
	return token
}
