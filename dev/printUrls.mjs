console.log(`
Rundum preview
  With your data   http://localhost:8081
  Fresh install    http://localhost:8081/?scenario=fresh-install
  Demo data        http://localhost:8081/?scenario=demo
`);
