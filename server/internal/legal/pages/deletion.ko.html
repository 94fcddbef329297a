<!doctype html>
<html lang="ko">
{{template "head" "마당 계정 삭제"}}
{{template "navigation.ko"}}
<main>
<h1>마당 계정 삭제</h1>
{{if eq .Outcome "deleted"}}
<p role="status">계정을 삭제했어요. 그동안 마당을 이용해 주셔서 고맙습니다.</p>
{{else}}
<p>프로필, 사진, 단지 인증, 로그인 정보가 바로 삭제되고 되돌릴 수 없어요. 관리비와 투표 같은 단지의 기록은 <a href="privacy">보관 기간</a> 동안 남아요.</p>
<form method="post" action="account-deletion?language=ko">
  {{if eq .Outcome "invalid_credentials"}}<p role="alert">이메일 또는 비밀번호가 맞지 않아요.</p>
  {{else if eq .Outcome "last_manager"}}<p role="alert">단지의 마지막 관리자예요. 다른 관리자를 먼저 초대해 주세요.</p>
  {{else if .Outcome}}<p role="alert">지금은 삭제할 수 없어요. 15분 뒤에 다시 시도해 주세요.</p>{{end}}
  <label>이메일 <input name="email" type="email" value="{{.Email}}" maxlength="254" autocomplete="email" required></label>
  <label>비밀번호 <input name="password" type="password" maxlength="200" autocomplete="current-password" required></label>
  <fieldset>
    <legend>내가 쓴 글과 댓글</legend>
    <label><input name="deleteContent" type="radio" value="false" required> ‘이전 입주민’의 글로 남기기</label>
    <label><input name="deleteContent" type="radio" value="true"> 함께 삭제하기</label>
  </fieldset>
  <button>계정 삭제</button>
</form>
<p class="note">비밀번호를 잊었다면 앱의 로그인 화면에서 재설정하거나, 가입한 이메일로 {{template "contact" .}} 에 문의해 주세요.</p>
{{end}}
</main>
</html>
