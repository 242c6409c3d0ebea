// On a phone, a screen under another keeps its layout. In a browser React Navigation takes that away, and a
// list on it then measures its rows and its offset as zero, and loses the reader's place.
const style = document.createElement('style');
style.textContent = `
  [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }
`;
document.head.append(style);
