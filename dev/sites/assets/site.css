* {
  box-sizing: border-box;
}
body {
  max-width: 640px;
  margin: 0 auto;
  padding: 24px 20px;
  background: #fbf8f1;
  color: #26231e;
  font:
    17px/1.5 system-ui,
    sans-serif;
}
h1,
h2,
article {
  font-family: Georgia, 'Noto Serif', serif;
}
h1 {
  margin: 0 0 14px;
  font-size: 28px;
  line-height: 1.2;
}
h2 {
  margin: 28px 0 10px;
  font-size: 20px;
}
nav,
form {
  display: grid;
  gap: 10px;
  margin: 16px 0;
}
nav a,
input,
button {
  padding: 12px 14px;
  border: 1px solid #d8d0bf;
  border-radius: 8px;
  background: #fff;
  font: inherit;
}
a {
  color: #1d5c7f;
}
nav a {
  font-weight: 600;
  text-decoration: none;
}
button {
  border: 0;
  background: #1d5c7f;
  color: #fff;
  font-weight: 600;
}
label {
  display: grid;
  gap: 4px;
}
input,
img,
audio,
video,
iframe,
table {
  width: 100%;
}
iframe {
  height: 220px;
  border: 1px solid #d8d0bf;
  border-radius: 8px;
}
table {
  border-collapse: collapse;
}
th,
td {
  padding: 6px 0;
  border-bottom: 1px solid #e6dfcf;
  font-weight: 400;
  text-align: start;
}
td {
  font-weight: 600;
  text-align: end;
}
[role='alert'] {
  color: #b3261e;
}
