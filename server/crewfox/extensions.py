from pathlib import Path

from flask_mail import Mail
from flask_migrate import Migrate
from flask_sock import Sock
from flask_sqlalchemy import SQLAlchemy

from crewfox.models import Base

# A session ends with its request, so attributes need no reload after the commit.
db = SQLAlchemy(model_class=Base, session_options={"expire_on_commit": False})
# The migrations are inside the package, so an installed wheel can run them.
migrate = Migrate(db=db, directory=str(Path(__file__).parent / "migrations"))
mail = Mail()
sock = Sock()
