{{define "head"}}
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{.}}</title>
<style>
  :root { color-scheme: light dark; --background: #F6F8F7; --surface: #FFFFFF; --text: #1A1F1D; --secondary: #5A6560; --border: #7D8983; --primary: #2C7357; --danger: #B92626; --danger-soft: #FDE7E6; }
  @media (prefers-color-scheme: dark) {
    :root { --background: #0F1110; --surface: #181B1A; --text: #F5F8F6; --secondary: #A6B1AB; --border: #737F79; --primary: #6FBF9E; --danger: #F88A85; --danger-soft: #3B1717; }
  }
  * { box-sizing: border-box; }
  body { max-width: 680px; margin: 0 auto; padding: 24px 16px 48px; background: var(--background); color: var(--text); font: 16px/1.65 Pretendard, system-ui, sans-serif; word-break: keep-all; overflow-wrap: anywhere; }
  h1 { margin: 16px 0 4px; font-size: 24px; } h2 { margin: 28px 0 4px; font-size: 17px; } p, ul { margin: 8px 0; }
  a { color: var(--primary); } nav { display: flex; flex-wrap: wrap; gap: 0 20px; font-size: 14px; } nav a { padding: 12px 0; }
  .note { color: var(--secondary); font-size: 14px; }
  table { width: 100%; border-collapse: collapse; } th, td { padding: 8px 8px 8px 0; border-bottom: 1px solid var(--border); text-align: left; vertical-align: top; }
  form { display: grid; gap: 12px; margin: 20px 0; padding: 16px; border-radius: 16px; background: var(--surface); }
  fieldset { margin: 0; padding: 0; border: 0; } fieldset label { display: block; padding: 10px 0; }
  input:not([type=radio]), button { width: 100%; min-height: 50px; padding: 0 16px; border: 1px solid var(--border); border-radius: 12px; background: none; color: inherit; font: inherit; }
  button, [role=alert] { border: 0; border-radius: 12px; background: var(--danger-soft); color: var(--danger); font-weight: 600; } [role=alert] { padding: 12px 16px; }
</style>
{{end}}

{{define "navigation.ko"}}
<nav><a href="terms">이용약관</a><a href="privacy">개인정보 처리방침</a><a href="account-deletion">계정 삭제</a><a href="?language=en" lang="en">English</a></nav>
{{end}}

{{define "navigation.en"}}
<nav><a href="terms?language=en">Terms</a><a href="privacy?language=en">Privacy</a><a href="account-deletion?language=en">Delete account</a><a href="?language=ko" lang="ko">한국어</a></nav>
{{end}}

{{define "contact"}}<a href="mailto:{{.SupportEmail}}">{{.SupportEmail}}</a>{{end}}
