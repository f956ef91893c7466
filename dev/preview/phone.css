@font-face {
  font-family: "Fraunces-SemiBold";
  src: url("../../assets/fonts/Fraunces-SemiBold.ttf");
}
@font-face {
  font-family: "Figtree-Light";
  src: url("../../assets/fonts/Figtree-Light.ttf");
}
@font-face {
  font-family: "Figtree-Regular";
  src: url("../../assets/fonts/Figtree-Regular.ttf");
}
@font-face {
  font-family: "Figtree-SemiBold";
  src: url("../../assets/fonts/Figtree-SemiBold.ttf");
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  flex-direction: column;
  background: #0f1226;
}
input {
  outline: none;
}
* {
  scrollbar-width: none;
}

.launcher {
  margin: auto;
  padding: 16px 24px;
  border: 0;
  border-radius: 999px;
  background: #ffb86b;
  font: 17px "Figtree-SemiBold";
}
