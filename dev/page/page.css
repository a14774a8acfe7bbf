:root {
  color-scheme: light dark;
  font:
    16px/1.5 system-ui,
    sans-serif;
}
body {
  margin: 0;
}
header,
footer:not(:empty) {
  padding: 12px 20px;
  background: #22262b;
  color: #fff;
}
footer {
  position: sticky;
  bottom: 0;
}
h1 {
  margin: 0;
  font-size: 1.3rem;
}
h2 {
  margin: 24px 0 8px;
  font-size: 1.1rem;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
  gap: 0 48px;
  max-width: 1000px;
  padding: 0 20px 40px;
}
label,
#staff div {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  margin: 6px 0;
}
input,
select,
button {
  min-width: 0;
  padding: 6px 10px;
  font: inherit;
}
dd {
  margin: 0;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
#inbox div {
  padding: 10px 0;
  border-top: 1px solid #8885;
}
#inbox dt,
#staff dd {
  font-weight: 700;
}
