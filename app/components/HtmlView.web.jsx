export function HtmlView({ title, html }) {
  return <iframe title={title} srcDoc={html} style={{ flex: 1, border: 0 }} />;
}
