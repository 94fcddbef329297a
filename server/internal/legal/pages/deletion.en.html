<!doctype html>
<html lang="en">
{{template "head" "Delete your Madang account"}}
{{template "navigation.en"}}
<main>
<h1>Delete your Madang account</h1>
{{if eq .Outcome "deleted"}}
<p role="status">Your account is deleted. Thank you for using Madang.</p>
{{else}}
<p>Your profile, photo, memberships and sign-ins are deleted at once and cannot be restored. The complex's records, such as fees and votes, stay for their <a href="privacy?language=en">retention periods</a>.</p>
<form method="post" action="account-deletion?language=en">
  {{if eq .Outcome "invalid_credentials"}}<p role="alert">The email or password is incorrect.</p>
  {{else if eq .Outcome "last_manager"}}<p role="alert">You are the last manager of your complex. Invite another manager first.</p>
  {{else if .Outcome}}<p role="alert">The account cannot be deleted right now. Please try again in 15 minutes.</p>{{end}}
  <label>Email <input name="email" type="email" value="{{.Email}}" maxlength="254" autocomplete="email" required></label>
  <label>Password <input name="password" type="password" maxlength="200" autocomplete="current-password" required></label>
  <fieldset>
    <legend>Your posts and comments</legend>
    <label><input name="deleteContent" type="radio" value="false" required> Keep them as “former resident”</label>
    <label><input name="deleteContent" type="radio" value="true"> Delete them too</label>
  </fieldset>
  <button>Delete account</button>
</form>
<p class="note">If you forgot your password, reset it on the app's sign-in screen, or write to {{template "contact" .}} from the account's address.</p>
{{end}}
</main>
</html>
