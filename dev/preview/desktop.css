.desktop {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #dde2ec;
  color: #1e2b4f;
  font: 14px/20px 'PlusJakartaSans-Medium';
}

.desktop iframe {
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 10px solid #11172b;
  border-radius: 54px;
  background: #2c3d5b;
  box-shadow: 0 24px 60px #1e2b4f40;
}

.desktop aside {
  width: 260px;
  padding: 8px 24px 20px;
  border-radius: 20px;
  background: white;
}

.desktop h2 {
  margin: 16px 0 8px;
  font: 17px/24px 'PlusJakartaSans-Bold';
}

.desktop dt {
  font-family: 'PlusJakartaSans-Bold';
  user-select: all;
}

.desktop dd,
.desktop p {
  margin: 0 0 8px;
  color: #5b6a88;
  overflow-wrap: anywhere;
}

.desktop output {
  font: 30px/40px 'PlusJakartaSans-ExtraBold';
  letter-spacing: 6px;
  user-select: all;
}
