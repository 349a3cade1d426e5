@font-face {
  font-family: PlusJakartaSans-Medium;
  src: url('../../src/assets/fonts/PlusJakartaSans-Medium.ttf');
}
@font-face {
  font-family: PlusJakartaSans-Bold;
  font-weight: 400 800;
  src: url('../../src/assets/fonts/PlusJakartaSans-Bold.ttf');
}
@font-face {
  font-family: PlusJakartaSans-ExtraBold;
  font-weight: 400 800;
  src: url('../../src/assets/fonts/PlusJakartaSans-ExtraBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  display: flex;
  justify-content: center;
  gap: 32px;
  margin: 0;
  padding: 24px;
  background: #dfe3ea;
  color: #111827;
  font:
    14px/1.45 system-ui,
    sans-serif;
}

#phone {
  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  width: 390px;
  height: min(844px, 100vh - 48px);
  overflow: clip;
  border-radius: 20px;
  box-shadow: 0 0 0 8px #111827;
}
/* A phone draws no focus ring inside a text field. */
#phone input,
#phone textarea {
  outline: none;
}

#panel {
  width: 440px;
  max-height: calc(100vh - 48px);
  overflow-y: auto;
}
#panel section {
  margin-bottom: 12px;
  padding: 12px 16px;
  border-radius: 12px;
  background: #fff;
}
#panel h2 {
  margin: 0 0 8px;
  font-size: 15px;
}
#panel p {
  margin: 8px 0;
}
#panel label {
  display: flex;
  justify-content: space-between;
  margin: 6px 0;
}
#panel select {
  width: 200px;
}
#panel code {
  font-weight: 700;
  user-select: all;
}

@media (max-width: 700px) {
  body {
    display: block;
    padding: 0;
  }
  #phone {
    width: 100%;
    height: 100vh;
    border-radius: 0;
    box-shadow: none;
  }
  #panel {
    width: auto;
    max-height: none;
    padding: 12px;
  }
}
