<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Madang development server</title>
  <style>
    body { font: 15px/1.5 system-ui; max-width: 52rem; margin: 2rem auto; padding: 0 1rem; }
    form { margin: 0.5rem 0; }
    pre { background: #eef2f0; padding: 1rem; max-height: 20rem; overflow: auto; white-space: pre-wrap; }
  </style>
  <h1>Madang development server</h1>
  <h2>Switches</h2>
  {{range $name, $value := .Switches}}
  <form method="post" action="/dev/switches/{{$name}}">
    <button name="enabled" value="{{not $value.Load}}">Turn {{if $value.Load}}off{{else}}on{{end}}</button> {{$name}}
  </form>
  {{end}}
  <h2>Actions</h2>
  {{range $name, $action := .Actions}}
  <form method="post" action="/dev/actions/{{$name}}">
    <button>{{$name}}</button>
    {{range $field, $example := $action.Fields}}<label>{{$field}} <input name="{{$field}}" value="{{$example}}" /></label> {{end}}
  </form>
  {{end}}
  {{range $name, $getRecords := .Logs}}
  <h2>{{$name}}</h2>
  <pre>{{formatJSON $getRecords}}</pre>
  {{end}}
</html>
