// Jest has no use for the style sheet.
