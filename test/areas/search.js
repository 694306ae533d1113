const screens = { "owner@tendbook.test": ["records", "search"] };

export default { screens };
