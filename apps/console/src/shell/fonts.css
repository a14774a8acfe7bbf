@font-face {
  font-family: Pretendard;
  font-weight: 400;
  font-display: swap;
  src: url('../../../../assets/fonts/Pretendard-Regular.subset.woff2') format('woff2');
}

@font-face {
  font-family: Pretendard;
  font-weight: 700;
  font-display: swap;
  src: url('../../../../assets/fonts/Pretendard-Bold.subset.woff2') format('woff2');
}
