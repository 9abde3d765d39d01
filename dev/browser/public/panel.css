body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 40px;
  margin: 24px;
  background: #eceff1;
  color: #1f2933;
  font: 13px Poppins-Regular, sans-serif;
}
iframe {
  width: 390px;
  height: min(800px, calc(100vh - 72px));
  border: 12px solid #1f2933;
  border-radius: 40px;
  background: #f7f8f8;
}
main {
  flex: 0 1 520px;
}
h1,
h2,
h3 {
  margin: 16px 0 4px;
  font: 15px Poppins-SemiBold, sans-serif;
}
h1 {
  margin-top: 0;
  color: #17669b;
  font-size: 22px;
}
h3 {
  margin-top: 8px;
  color: #55606b;
  font-size: 12px;
}
ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
li button {
  width: 170px;
}
label {
  margin-right: 12px;
}
button,
select,
input[name='link'] {
  margin: 2px 6px 2px 0;
  padding: 5px 10px;
  border: 1px solid #c5ccd3;
  border-radius: 8px;
  background: white;
  color: inherit;
  font: inherit;
}
button {
  cursor: pointer;
}
button:hover {
  background: #e3f1fa;
}
output {
  display: block;
  margin-top: 12px;
  color: #146c36;
}
