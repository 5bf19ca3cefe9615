from pathlib import Path
from select import POLLIN

import psycopg
from flask_mail import Mail
from flask_migrate import Migrate
from flask_sock import Sock
from flask_sqlalchemy import SQLAlchemy
from gevent.monkey import get_original
from sqlalchemy import Pool, event
from sqlalchemy.exc import DisconnectionError

from crewfox.models import Base

# A session ends with its request, so attributes need no reload after the commit.
db = SQLAlchemy(model_class=Base, session_options={"expire_on_commit": False})
# The migrations are inside the package, so an installed wheel can run them.
migrate = Migrate(db=db, directory=str(Path(__file__).parent / "migrations"))
mail = Mail()
sock = Sock()


@event.listens_for(Pool, "checkout")
def require_open_connection(connection: psycopg.Connection, *_pool_objects: object) -> None:
    """Make the pool replace a closed `connection`. `pool_pre_ping` would cost a round trip.

    An idle connection is readable only after PostgreSQL or a TCP keepalive has ended it.
    """
    # gevent's `poll` would yield to the event loop, even with a timeout of 0.
    poller = get_original("select", "poll")()
    poller.register(connection, POLLIN)
    if poller.poll(0):
        raise DisconnectionError("The database connection was closed while it was idle.")
