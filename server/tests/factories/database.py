class Database:
    """Runs each call in its own committed transaction, as a separate client would."""

    def __init__(self, session_factory, settings):
        self.session_factory = session_factory
        self.settings = settings

    async def add(self, row):
        async with self.session_factory.begin() as session:
            session.add(row)
        return row

    async def execute(self, statement):
        async with self.session_factory.begin() as session:
            return await session.execute(statement)

    async def get(self, model, primary_key):
        async with self.session_factory() as session:
            return await session.get(model, primary_key)

    async def fetch_all(self, statement):
        async with self.session_factory() as session:
            return list(await session.scalars(statement))
